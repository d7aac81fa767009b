export const ALLOWED = 'allowed';
const UNAUTHORIZED = '401 unauthorized';
const FORBIDDEN = '403 forbidden';
const SUSPENDED = '403 account_suspended';

// A policy gives the outcome for each role of callers.js.
const ANYONE = {
  guest: ALLOWED,
  member: ALLOWED,
  owner: ALLOWED,
  otherOwner: ALLOWED,
  suspended: ALLOWED,
  moderator: ALLOWED,
};
const SIGNED_IN = { ...ANYONE, guest: UNAUTHORIZED };
const ACTIVE_MEMBER = { ...SIGNED_IN, suspended: SUSPENDED };
const RESTRICTED = { ...ACTIVE_MEMBER, member: FORBIDDEN, otherOwner: FORBIDDEN };
const OWNER = { ...RESTRICTED, moderator: FORBIDDEN, suspendedOwner: SUSPENDED };
const MODERATOR = { ...RESTRICTED, owner: FORBIDDEN, suspendedModerator: SUSPENDED };
const OWNER_OR_MODERATOR = {
  ...RESTRICTED,
  suspendedOwner: SUSPENDED,
  suspendedModerator: SUSPENDED,
};

/** The policy of each operation, by operationId. */
export const ACCESS_TABLE = {
  getHealth: ANYONE,
  searchCities: ANYONE,
  searchPlaces: ANYONE,
  searchMapPlaces: ANYONE,
  getPlace: ANYONE,
  getSnapshot: ANYONE,
  getMedia: ANYONE,
  listPlaceReviews: ANYONE,
  listPlacePhotos: ANYONE,
  listLikelyDuplicates: ANYONE,
  listIdentityProviders: ANYONE,
  sendSignInLink: ANYONE,
  signInWithCode: ANYONE,
  signInWithApple: ANYONE,
  signInWithGoogle: ANYONE,

  signOut: SIGNED_IN,
  getCurrentUser: SIGNED_IN,
  deleteCurrentUser: SIGNED_IN,
  exportAccountData: SIGNED_IN,
  listOwnReviews: SIGNED_IN,
  listOwnReports: SIGNED_IN,
  listOwnSuggestions: SIGNED_IN,
  listFavourites: SIGNED_IN,
  listBlocks: SIGNED_IN,
  getConfirmations: SIGNED_IN,
  getClaimStatus: SIGNED_IN,
  getOwnership: SIGNED_IN,
  listScans: SIGNED_IN,
  getScan: SIGNED_IN,
  deleteReview: SIGNED_IN,
  deletePhoto: SIGNED_IN,
  deleteScan: SIGNED_IN,
  deleteAllScans: SIGNED_IN,
  getScanQuota: SIGNED_IN,

  updateCurrentUser: ACTIVE_MEMBER,
  uploadMedia: ACTIVE_MEMBER,
  addPlacePhotos: ACTIVE_MEMBER,
  flagReview: ACTIVE_MEMBER,
  flagPhoto: ACTIVE_MEMBER,
  blockMember: ACTIVE_MEMBER,
  deleteBlock: ACTIVE_MEMBER,
  withdrawConfirmation: ACTIVE_MEMBER,
  createReport: ACTIVE_MEMBER,
  createSuggestion: ACTIVE_MEMBER,
  addFavourite: ACTIVE_MEMBER,
  removeFavourite: ACTIVE_MEMBER,
  createClaim: ACTIVE_MEMBER,
  createScan: ACTIVE_MEMBER,
  correctScanText: ACTIVE_MEMBER,

  createReview: { ...ACTIVE_MEMBER, owner: '403 own_place_review' },
  updateReview: { ...ACTIVE_MEMBER, owner: '403 own_place_review' },

  confirmHalal: { ...ACTIVE_MEMBER, owner: '403 own_place_confirmation' },

  submitCertificate: OWNER,
  createReply: OWNER,
  updateReply: OWNER,

  getListing: OWNER_OR_MODERATOR,
  saveHours: OWNER_OR_MODERATOR,
  saveDetails: OWNER_OR_MODERATOR,
  saveMenu: OWNER_OR_MODERATOR,
  saveOffers: OWNER_OR_MODERATOR,
  saveAnnouncements: OWNER_OR_MODERATOR,
  getTimetableMonth: OWNER_OR_MODERATOR,
  saveTimetable: OWNER_OR_MODERATOR,
  previewTimetable: OWNER_OR_MODERATOR,
  saveTimetableDay: OWNER_OR_MODERATOR,
  saveJumuahTimes: OWNER_OR_MODERATOR,
  saveIqamaRules: OWNER_OR_MODERATOR,

  getQueueCounts: MODERATOR,
  listPendingClaims: MODERATOR,
  listOpenReports: MODERATOR,
  listPendingPhotos: MODERATOR,
  listOpenFlags: MODERATOR,
  listPendingCertificates: MODERATOR,
  listPendingSuggestions: MODERATOR,
  getPendingSuggestion: MODERATOR,
  listProductSubmissions: MODERATOR,
  listDecisions: MODERATOR,
  listSuspensions: MODERATOR,
  listUnlistedPlaces: MODERATOR,
  getModeratedPlace: MODERATOR,
  listModeratedReviews: MODERATOR,
  listModeratedPhotos: MODERATOR,
  decideClaim: MODERATOR,
  decideReport: MODERATOR,
  decidePhoto: MODERATOR,
  decideReview: MODERATOR,
  removeReply: MODERATOR,
  decideFlag: MODERATOR,
  decideCertificate: MODERATOR,
  decideSuggestion: MODERATOR,
  decideProductSubmission: MODERATOR,
  withdrawProduct: MODERATOR,
  decidePlace: MODERATOR,
  correctPlace: MODERATOR,
  mergePlace: MODERATOR,
  decideMember: MODERATOR,
};

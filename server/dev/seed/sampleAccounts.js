function defineAccount(localPart, displayName, role = 'member') {
  return { email: `${localPart}@mahalla.example`, displayName, role };
}

export const MEMBER = defineAccount('member', 'Sample member');
export const OWNER = defineAccount('owner', 'Sample owner', 'owner');
export const MODERATOR = defineAccount('moderator', 'Sample moderator', 'moderator');

/** Owns the claimed places outside Amsterdam. */
export const OTHER_OWNER = defineAccount('other-owner', 'Other sample owner', 'owner');

/** The authors of reviews, confirmations and reports, which leaves MEMBER free to add its own. */
export const CONTRIBUTORS = ['Amina', 'Yusuf', 'Elif', 'Bilal', 'Samira'].map((firstName) =>
  defineAccount(firstName.toLowerCase(), `${firstName} (sample)`),
);

export const SAMPLE_ACCOUNTS = [MEMBER, OWNER, MODERATOR, OTHER_OWNER, ...CONTRIBUTORS];

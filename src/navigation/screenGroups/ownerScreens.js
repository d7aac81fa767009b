import CertificateScreen from '../../screens/owner/certificates/CertificateScreen.js';
import ManageCertificateScreen from '../../screens/owner/certificates/ManageCertificateScreen.js';
import SubmitCertificateScreen from '../../screens/owner/certificates/SubmitCertificateScreen.js';
import ClaimPlaceScreen from '../../screens/owner/claims/ClaimPlaceScreen.js';
import ManagePlaceScreen from '../../screens/owner/dashboard/ManagePlaceScreen.js';
import OwnerDashboardScreen from '../../screens/owner/dashboard/OwnerDashboardScreen.js';
import EditAnnouncementsScreen from '../../screens/owner/editors/EditAnnouncementsScreen.js';
import EditDetailsScreen from '../../screens/owner/editors/EditDetailsScreen.js';
import EditMenuScreen from '../../screens/owner/editors/EditMenuScreen.js';
import EditOffersScreen from '../../screens/owner/editors/EditOffersScreen.js';
import EditHoursScreen from '../../screens/owner/hours/EditHoursScreen.js';
import ReplyToReviewScreen from '../../screens/owner/replies/ReplyToReviewScreen.js';
import ReviewInboxScreen from '../../screens/owner/replies/ReviewInboxScreen.js';

export const OWNER_SCREENS = {
  ClaimPlace: ClaimPlaceScreen,
  OwnerDashboard: OwnerDashboardScreen,
  ManagePlace: ManagePlaceScreen,
  EditHours: EditHoursScreen,
  EditDetails: EditDetailsScreen,
  EditMenu: EditMenuScreen,
  EditOffers: EditOffersScreen,
  EditAnnouncements: EditAnnouncementsScreen,
  ReviewInbox: ReviewInboxScreen,
  ReplyToReview: ReplyToReviewScreen,
  Certificate: CertificateScreen,
  ManageCertificate: ManageCertificateScreen,
  SubmitCertificate: SubmitCertificateScreen,
};

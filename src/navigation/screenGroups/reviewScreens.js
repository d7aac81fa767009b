import AddPhotosScreen from '../../screens/reviews/AddPhotosScreen.js';
import BlockedMembersScreen from '../../screens/reviews/BlockedMembersScreen.js';
import FlagContentScreen from '../../screens/reviews/FlagContentScreen.js';
import MyReviewsScreen from '../../screens/reviews/MyReviewsScreen.js';
import PlacePhotosScreen from '../../screens/reviews/PlacePhotosScreen.js';
import PlaceReviewsScreen from '../../screens/reviews/PlaceReviewsScreen.js';
import WriteReviewScreen from '../../screens/reviews/WriteReviewScreen.js';

export const REVIEW_SCREENS = {
  AddPhotos: AddPhotosScreen,
  BlockedMembers: BlockedMembersScreen,
  FlagContent: FlagContentScreen,
  MyReviews: MyReviewsScreen,
  PlacePhotos: PlacePhotosScreen,
  PlaceReviews: PlaceReviewsScreen,
  WriteReview: WriteReviewScreen,
};

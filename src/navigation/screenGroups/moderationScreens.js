import ApproveProductScreen from '../../screens/moderation/decisions/ApproveProductScreen.js';
import ApproveSuggestionScreen from '../../screens/moderation/decisions/ApproveSuggestionScreen.js';
import DecisionScreen from '../../screens/moderation/decisions/DecisionScreen.js';
import ModerationScreen from '../../screens/moderation/ModerationScreen.js';
import CorrectPlaceScreen from '../../screens/moderation/places/CorrectPlaceScreen.js';
import MergePlaceScreen from '../../screens/moderation/places/MergePlaceScreen.js';
import ModeratePlaceScreen from '../../screens/moderation/places/ModeratePlaceScreen.js';
import PlaceContentScreen from '../../screens/moderation/places/PlaceContentScreen.js';
import QueueScreen from '../../screens/moderation/QueueScreen.js';
import DecisionLogScreen from '../../screens/moderation/records/DecisionLogScreen.js';
import SuspendedMembersScreen from '../../screens/moderation/records/SuspendedMembersScreen.js';
import UnlistedPlacesScreen from '../../screens/moderation/records/UnlistedPlacesScreen.js';

export const MODERATION_SCREENS = {
  Moderation: ModerationScreen,
  ModerationQueue: QueueScreen,
  ModerationDecision: DecisionScreen,
  ApproveSuggestion: ApproveSuggestionScreen,
  ApproveProduct: ApproveProductScreen,
  ModeratePlace: ModeratePlaceScreen,
  ModeratePlaceContent: PlaceContentScreen,
  CorrectPlace: CorrectPlaceScreen,
  MergePlace: MergePlaceScreen,
  DecisionLog: DecisionLogScreen,
  SuspendedMembers: SuspendedMembersScreen,
  UnlistedPlaces: UnlistedPlacesScreen,
};

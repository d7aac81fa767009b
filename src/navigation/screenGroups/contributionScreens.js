import FavouritesScreen from '../../screens/contributions/FavouritesScreen.js';
import MyContributionsScreen from '../../screens/contributions/MyContributionsScreen.js';
import ReportPlaceScreen from '../../screens/contributions/ReportPlaceScreen.js';
import SuggestPlaceScreen from '../../screens/contributions/SuggestPlaceScreen.js';

export const CONTRIBUTION_SCREENS = {
  Favourites: FavouritesScreen,
  MyContributions: MyContributionsScreen,
  ReportPlace: ReportPlaceScreen,
  SuggestPlace: SuggestPlaceScreen,
};

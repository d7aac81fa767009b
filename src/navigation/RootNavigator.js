import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useTheme } from '../components/ThemeContext.js';
import CityPickerScreen from '../screens/onboarding/CityPickerScreen.js';
import LocationPermissionScreen from '../screens/onboarding/LocationPermissionScreen.js';
import WelcomeScreen from '../screens/onboarding/WelcomeScreen.js';
import PlaceDetailScreen from '../screens/place/PlaceDetailScreen.js';
import SavedCityScreen from '../screens/savedCity/SavedCityScreen.js';
import { useHasLocation } from '../stores/locationStore.js';
import { ACCOUNT_SCREENS } from './screenGroups/accountScreens.js';
import { CONTRIBUTION_SCREENS } from './screenGroups/contributionScreens.js';
import { MODERATION_SCREENS } from './screenGroups/moderationScreens.js';
import { MOSQUE_TIME_SCREENS } from './screenGroups/mosqueTimeScreens.js';
import { OWNER_SCREENS } from './screenGroups/ownerScreens.js';
import { PRAYER_SCREENS } from './screenGroups/prayerScreens.js';
import { REVIEW_SCREENS } from './screenGroups/reviewScreens.js';
import { SCANNER_SCREENS } from './screenGroups/scannerScreens.js';
import TabNavigator from './TabNavigator.js';

const Stack = createStackNavigator();

const ONBOARDING_SCREENS = {
  Welcome: WelcomeScreen,
  LocationPermission: LocationPermissionScreen,
  OnboardingCityPicker: CityPickerScreen,
};

const MAIN_SCREENS = {
  Tabs: TabNavigator,
  CityPicker: CityPickerScreen,
  PlaceDetail: PlaceDetailScreen,
  SavedCity: SavedCityScreen,
  ...PRAYER_SCREENS,
  ...ACCOUNT_SCREENS,
  ...REVIEW_SCREENS,
  ...CONTRIBUTION_SCREENS,
  ...SCANNER_SCREENS,
  ...OWNER_SCREENS,
  ...MOSQUE_TIME_SCREENS,
  ...MODERATION_SCREENS,
};

export default function RootNavigator() {
  const { isMotionReduced } = useTheme();
  const screens = useHasLocation() ? MAIN_SCREENS : ONBOARDING_SCREENS;
  return (
    <Stack.Navigator
      // Opens a link that arrived during onboarding once its screen exists.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: isMotionReduced ? 'none' : 'default',
      }}
    >
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ProfileScreen from '../screens/account/ProfileScreen.js';
import HomeScreen from '../screens/home/HomeScreen.js';
import PrayerTimesScreen from '../screens/prayer/PrayerTimesScreen.js';
import ScannerScreen from '../screens/scanner/ScannerScreen.js';
import SearchScreen from '../screens/search/SearchScreen.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Prayer" component={PrayerTimesScreen} />
      <Tab.Screen name="Scanner" component={ScannerScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

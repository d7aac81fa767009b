import PrayerMonthScreen from '../../screens/prayer/PrayerMonthScreen.js';
import PrayerSettingsScreen from '../../screens/prayer/PrayerSettingsScreen.js';
import QiblaScreen from '../../screens/prayer/QiblaScreen.js';

export const PRAYER_SCREENS = {
  PrayerMonth: PrayerMonthScreen,
  PrayerSettings: PrayerSettingsScreen,
  Qibla: QiblaScreen,
};

export const TIME_ICONS = {
  fajr: 'weather-night',
  sunrise: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'moon-waning-crescent',
};

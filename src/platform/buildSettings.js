import Constants from 'expo-constants';

/** The `extra` settings of app.config.js. */
export const buildSettings = Constants.expoConfig.extra;

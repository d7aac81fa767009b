export const MOSQUE_TIME_SCREENS = {};

export const OWNER_SCREENS = {};

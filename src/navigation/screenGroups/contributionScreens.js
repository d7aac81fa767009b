export const CONTRIBUTION_SCREENS = {};

export const compass = {};

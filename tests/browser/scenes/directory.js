export const SCENES = [{ name: 'home' }];

import { createContext, useContext } from 'react';
import { LIGHT_THEME } from '../utils/theme.js';

export const ThemeContext = createContext(LIGHT_THEME);

/** Returns the current theme of utils/theme.js, with `direction`, `isRightToLeft` and `isMotionReduced`. */
export function useTheme() {
  return useContext(ThemeContext);
}

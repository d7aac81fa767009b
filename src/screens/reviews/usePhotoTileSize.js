import { useWindowDimensions } from 'react-native';
import { SPACING } from '../../utils/theme.js';

export const PHOTO_COLUMN_COUNT = 3;

/** Returns the edge of the square tiles that fill one row of a screen. */
export function usePhotoTileSize() {
  const { width } = useWindowDimensions();
  const gapsWidth = 2 * SPACING.lg + (PHOTO_COLUMN_COUNT - 1) * SPACING.sm;
  return Math.floor((width - gapsWidth) / PHOTO_COLUMN_COUNT);
}

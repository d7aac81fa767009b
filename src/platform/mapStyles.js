import { DARK_THEME } from '../utils/theme.js';

const { colors } = DARK_THEME;

// Google's own points of interest would compete with the directory's pins.
export const LIGHT_MAP_STYLE = [
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
];

export const DARK_MAP_STYLE = [
  { elementType: 'geometry', stylers: [{ color: colors.card }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.background }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.border }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.successTint }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.infoTint }] },
  ...LIGHT_MAP_STYLE,
];

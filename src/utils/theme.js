export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { header: 24, headerCard: 18, card: 14, chip: 12, badge: 8, round: 999 };
export const TOUCH_TARGET = 44;

export const FONTS = {
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  bold: 'ReadexPro_600SemiBold',
};

export const TYPOGRAPHY = {
  hero: { fontSize: 34, lineHeight: 44, fontFamily: FONTS.bold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: FONTS.bold },
  subtitle: { fontSize: 20, lineHeight: 32, fontFamily: FONTS.bold },
  section: { fontSize: 17, lineHeight: 24, fontFamily: FONTS.bold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.regular },
  label: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.medium },
  secondary: { fontSize: 13, lineHeight: 19, fontFamily: FONTS.regular },
  badge: { fontSize: 12, lineHeight: 17, fontFamily: FONTS.medium },
};

const SHARED_COLORS = {
  accent: '#43cea2',
  onAccent: '#06281f',
  onHeader: '#ffffff',
  onHeaderSecondary: '#e6f4f4',
  headerCard: 'rgba(4, 24, 44, 0.2)',
  headerControl: 'rgba(255, 255, 255, 0.16)',
  headerSelection: '#ffffff',
  onHeaderSelection: '#185a9d',
  sun: '#ffd60a',
  backdrop: 'rgba(4, 12, 24, 0.55)',
  viewer: '#000000',
};

export const LIGHT_THEME = {
  isDark: false,
  headerGradient: ['#0b7a6b', '#185a9d'],
  cardShadow: '0 2px 10px rgba(17, 48, 84, 0.07)',
  colors: {
    ...SHARED_COLORS,
    background: '#f6fdff',
    card: '#ffffff',
    text: '#111827',
    textSecondary: '#55616e',
    primary: '#185a9d',
    onPrimary: '#ffffff',
    primaryTint: '#e4effa',
    muted: '#eef3f6',
    border: '#e1e9ee',
    outline: '#84919d',
    success: '#0b6b5d',
    successTint: '#dcf6ec',
    warning: '#7a5600',
    warningTint: '#fff3cd',
    danger: '#b4232a',
    dangerTint: '#fde8e8',
    info: '#185a9d',
    infoTint: '#e4effa',
    rating: '#b45309',
  },
  categoryColors: {
    mosque: '#0b7a6b',
    restaurant: '#c2410c',
    bakery: '#a16207',
    butcher: '#be123c',
    supermarket: '#185a9d',
    barber: '#0e7490',
    doctor: '#6d28d9',
    lawyer: '#475569',
    translator: '#a21caf',
    arabic_school: '#4d7c0f',
  },
};

export const DARK_THEME = {
  isDark: true,
  headerGradient: ['#0a4a48', '#10305a'],
  cardShadow: '0 2px 10px rgba(0, 0, 0, 0.2)',
  colors: {
    ...SHARED_COLORS,
    background: '#0b1220',
    card: '#141f31',
    text: '#e6eef2',
    textSecondary: '#9fb0c0',
    primary: '#43cea2',
    onPrimary: '#0b1220',
    primaryTint: '#123a36',
    muted: '#1c2a40',
    border: '#22314a',
    outline: '#66788f',
    success: '#43cea2',
    successTint: '#123a36',
    warning: '#f6cf65',
    warningTint: '#3a3012',
    danger: '#ff9b9b',
    dangerTint: '#421d24',
    info: '#8fc2f7',
    infoTint: '#15304f',
    rating: '#fbbf24',
  },
  categoryColors: {
    mosque: '#43cea2',
    restaurant: '#fb923c',
    bakery: '#eab308',
    butcher: '#fb7185',
    supermarket: '#7db8f5',
    barber: '#38cfe8',
    doctor: '#b79cfb',
    lawyer: '#b0bdd0',
    translator: '#e98df5',
    arabic_school: '#a3d95b',
  },
};

export const CATEGORY_ICONS = {
  mosque: 'mosque',
  restaurant: 'silverware-fork-knife',
  bakery: 'baguette',
  butcher: 'food-steak',
  supermarket: 'cart',
  barber: 'content-cut',
  doctor: 'stethoscope',
  lawyer: 'scale-balance',
  translator: 'translate',
  arabic_school: 'school',
};

export const FACILITY_ICONS = {
  womens_area: 'human-female',
  ablution_area: 'water-outline',
  parking: 'parking',
  wheelchair_access: 'wheelchair-accessibility',
};

/** Returns a six-digit hex colour at 14% opacity, as the background for an icon of that colour. */
export function getTint(color) {
  return `${color}24`;
}

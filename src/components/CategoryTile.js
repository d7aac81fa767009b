import { CATEGORY_ICONS } from '../utils/theme.js';
import IconTile from './IconTile.js';
import { useTheme } from './ThemeContext.js';

export default function CategoryTile({ category, ...props }) {
  const { categoryColors } = useTheme();
  return <IconTile icon={CATEGORY_ICONS[category]} color={categoryColors[category]} {...props} />;
}

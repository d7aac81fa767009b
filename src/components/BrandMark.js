import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_MARK } from '../utils/brandMark.js';
import { useTheme } from './ThemeContext.js';

export default function BrandMark({ height = 96 }) {
  const { colors, headerGradient } = useTheme();
  return (
    <Svg
      aria-hidden
      viewBox={`0 0 ${BRAND_MARK.width} ${BRAND_MARK.height}`}
      width={(height * BRAND_MARK.width) / BRAND_MARK.height}
      height={height}
    >
      <Path d={BRAND_MARK.pinPath} fill={colors.onHeader} />
      <Path d={BRAND_MARK.starPath} fill={headerGradient[0]} />
      <Circle {...BRAND_MARK.dot} fill={colors.accent} />
    </Svg>
  );
}

import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../components/ThemeContext.js';
import { DARK_THEME } from '../../utils/theme.js';

const RADIUS = 150;

function createTickPathData(stepDegrees, length) {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const angle = (index * stepDegrees * Math.PI) / 180;
    const formatPoint = (radius) =>
      `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
    return `M${formatPoint(RADIUS - 10)}L${formatPoint(RADIUS - 10 - length)}`;
  }).join('');
}

const MINOR_TICKS = createTickPathData(5, 6);
const MAJOR_TICKS = createTickPathData(30, 12);

/** A north-up dial with the needle and the Kaaba at `bearing`. Turning it does not redraw it. */
export default memo(function DialFace({ bearing, size, isAligned }) {
  const { colors } = useTheme();
  const highlightColor = isAligned ? colors.accent : colors.onHeader;
  return (
    <Svg width={size} height={size} viewBox="-164 -164 328 328">
      <Circle
        r={RADIUS}
        fill={highlightColor}
        fillOpacity={isAligned ? 0.22 : 0.08}
        stroke={highlightColor}
        strokeOpacity={isAligned ? 1 : 0.25}
        strokeWidth={isAligned ? 4 : 1}
      />
      <Path d={MINOR_TICKS} stroke={colors.onHeader} strokeOpacity={0.45} />
      <Path d={MAJOR_TICKS} stroke={colors.onHeader} strokeWidth={2} />
      <G transform={`rotate(${bearing})`}>
        <Path d="M0 -108L14 0H-14z" fill={colors.accent} />
        <Path d="M0 52L13 0H-13z" fill={colors.onHeader} fillOpacity={0.35} />
        <Circle cy={-138} r={24} fill={highlightColor} />
        <Rect x={-12} y={-150} width={24} height={24} rx={3} fill={DARK_THEME.colors.background} />
        <Rect x={-12} y={-145} width={24} height={4} fill={colors.sun} />
      </G>
      <Circle r={17} fill={colors.onHeader} />
      <Circle r={6} fill={colors.onHeaderSelection} />
    </Svg>
  );
});

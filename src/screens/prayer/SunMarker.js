import { Circle, G } from 'react-native-svg';
import { useTheme } from '../../components/ThemeContext.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { computeSunPosition, computeY, HORIZON_Y } from './sunPath.js';

/** The sun on the arc of `times`, while the clock is within that day. It moves on its own. */
export default function SunMarker({ times, width }) {
  const { colors } = useTheme();
  const x = useClockValue((now) => {
    const position = computeSunPosition(times, now);
    return position === null ? null : Math.round(position * width);
  });
  if (x === null) return null;

  const y = computeY(x / width);
  return (
    <G opacity={y > HORIZON_Y ? 0.6 : 1}>
      <Circle cx={x} cy={y} r={15} fill={colors.sun} opacity={0.25} />
      <Circle cx={x} cy={y} r={9} fill={colors.sun} />
    </G>
  );
}

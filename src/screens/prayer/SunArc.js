import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../components/ThemeContext.js';
import { SPACING } from '../../utils/theme.js';
import SunMarker from './SunMarker.js';
import { ARC_HEIGHT, computeY, createPathData, HORIZON_Y, listTimePositions } from './sunPath.js';
import { useDayTimes } from './useDayTimes.js';

const MAXIMUM_WIDTH = 480;

/** The sun's path through the six times of `date`. The children sit under the arc. */
export default function SunArc({ date, children }) {
  const { colors, isRightToLeft } = useTheme();
  const width = Math.min(MAXIMUM_WIDTH, useWindowDimensions().width - 2 * SPACING.lg);
  const times = useDayTimes(date);
  return (
    <View style={[styles.container, { width }]}>
      <View aria-hidden style={isRightToLeft && styles.mirrored}>
        <Svg width={width} height={ARC_HEIGHT}>
          <Line
            x1={0}
            x2={width}
            y1={HORIZON_Y}
            y2={HORIZON_Y}
            stroke={colors.onHeader}
            strokeOpacity={0.3}
            strokeDasharray="3 5"
          />
          <Path
            d={createPathData(width)}
            fill="none"
            stroke={colors.onHeader}
            strokeOpacity={0.45}
            strokeWidth={2}
          />
          {listTimePositions(times).map((position, index) => (
            <Circle
              key={index}
              cx={position * width}
              cy={computeY(position)}
              r={4.5}
              fill={colors.onHeader}
            />
          ))}
          <SunMarker times={times} width={width} />
        </Svg>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginVertical: -SPACING.sm },
  mirrored: { transform: [{ scaleX: -1 }] },
  content: {
    position: 'absolute',
    start: '25%',
    end: '25%',
    bottom: ARC_HEIGHT - HORIZON_Y + SPACING.xs,
    alignItems: 'center',
  },
});

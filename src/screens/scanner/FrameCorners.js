import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../components/ThemeContext.js';

const THICKNESS = 4;
const RADIUS = 10;

/** Marks the four corners of its parent. */
export default function FrameCorners() {
  const { colors } = useTheme();
  return [styles.topStart, styles.topEnd, styles.bottomStart, styles.bottomEnd].map(
    (position, index) => (
      <View key={index} style={[styles.corner, position, { borderColor: colors.accent }]} />
    ),
  );
}

const top = { top: -THICKNESS, borderTopWidth: THICKNESS };
const bottom = { bottom: -THICKNESS, borderBottomWidth: THICKNESS };
const start = { start: -THICKNESS, borderStartWidth: THICKNESS };
const end = { end: -THICKNESS, borderEndWidth: THICKNESS };

const styles = StyleSheet.create({
  corner: { position: 'absolute', width: 26, height: 26, pointerEvents: 'none' },
  topStart: { ...top, ...start, borderTopStartRadius: RADIUS },
  topEnd: { ...top, ...end, borderTopEndRadius: RADIUS },
  bottomStart: { ...bottom, ...start, borderBottomStartRadius: RADIUS },
  bottomEnd: { ...bottom, ...end, borderBottomEndRadius: RADIUS },
});

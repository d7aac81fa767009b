import { StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/theme.js';

/** Lays its children out side by side. `gap` is a key of SPACING. */
export default function Row({ gap = 'sm', isWrapping = false, isSpread = false, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

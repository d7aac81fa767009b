import { StyleSheet, View } from 'react-native';
import { SPACING } from '../utils/theme.js';

/** Stacks its children. `gap` is a key of SPACING; `isFlexible` takes the free space of a Row. */
export default function Column({ gap, isFlexible = false, style, ...props }) {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
});

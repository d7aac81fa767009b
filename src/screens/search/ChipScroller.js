import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../utils/theme.js';

/** One row of chips that scrolls past the screen's padding. */
export default function ChipScroller({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { alignItems: 'center', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Overlay from './Overlay.js';
import { useTheme } from './ThemeContext.js';

/** A panel at the bottom of the screen. iOS shows one modal at a time: open no dialog from it. */
export default function Sheet({ title, isVisible, onClose, onDismiss, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onDismiss={onDismiss}
      style={styles.overlay}
    >
      <View style={[styles.sheet, { backgroundColor: colors.background }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
        >
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '85%',
    flexShrink: 1,
    borderTopStartRadius: RADIUS.header,
    borderTopEndRadius: RADIUS.header,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
});

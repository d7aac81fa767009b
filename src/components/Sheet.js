import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import EnterTransition from './EnterTransition.js';
import IconButton from './IconButton.js';
import Overlay from './Overlay.js';
import Row from './Row.js';
import { useTheme } from './ThemeContext.js';

const SLIDE_DISTANCE = 64;

/** A panel at the bottom of the screen. iOS shows one modal at a time: open no dialog from it. */
export default function Sheet({ title, isVisible, onClose, onDismiss, children }) {
  const { t } = useTranslation();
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
      <EnterTransition
        offset={SLIDE_DISTANCE}
        style={[styles.sheet, { backgroundColor: colors.background, borderColor: colors.border }]}
      >
        <Row style={styles.titleRow}>
          <AppText role="heading" variant="section" numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label={t('action.close')} onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: SPACING.lg + insets.bottom }]}
        >
          {children}
        </ScrollView>
      </EnterTransition>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    maxHeight: '85%',
    flexShrink: 1,
    // The dark theme's backdrop is as dark as the sheet.
    borderTopWidth: 1,
    borderTopStartRadius: RADIUS.header,
    borderTopEndRadius: RADIUS.header,
  },
  titleRow: { paddingTop: SPACING.md, paddingStart: SPACING.lg, paddingEnd: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});

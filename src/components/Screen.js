import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset.js';
import { SPACING } from '../utils/theme.js';
import ScreenScrollView from './ScreenScrollView.js';
import { useTheme } from './ThemeContext.js';

/**
 * The frame of every screen: a header, scrolling content and a footer that stays above the
 * keyboard. Use `isScrollable={false}` around a PagedList, and `isHeaderScrolling` when the header
 * is too tall to stay fixed on a small phone. With `compactTitle`, a bar with that title and a back
 * button then takes its place.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  isHeaderScrolling = false,
  compactTitle,
  onRefresh,
  scrollRef,
  children,
}) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    // Android draws edge to edge, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {!isHeaderScrolling && header}
      {isScrollable ? (
        <ScreenScrollView
          ref={scrollRef}
          header={isHeaderScrolling && header}
          compactTitle={compactTitle}
          onRefresh={onRefresh}
        >
          {children}
        </ScreenScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            { borderTopColor: colors.border, paddingBottom: Math.max(SPACING.md, bottomInset) },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});

import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset.js';
import { usePullToRefresh } from '../hooks/usePullToRefresh.js';
import { SPACING } from '../utils/theme.js';
import CompactHeader from './CompactHeader.js';
import { useTheme } from './ThemeContext.js';

// The header's own bar and title have left the screen by this offset.
const COMPACT_HEADER_OFFSET = 100;

/** `header` scrolls with the padded content. `onRefresh` returns a promise. */
export default function ScreenScrollView({ ref, header, compactTitle, onRefresh, children }) {
  const { colors, headerGradient } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(onRefresh);
  const [isAtTop, setIsAtTop] = useState(true);
  const [isPastHeader, setIsPastHeader] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset } }) {
    setIsAtTop(contentOffset.y < 1);
    setIsPastHeader(contentOffset.y > COMPACT_HEADER_OFFSET);
  }

  return (
    <>
      {/* Continues the header where iOS lets the user pull it down. */}
      {header ? <View style={[styles.overscroll, { backgroundColor: headerGradient[0] }]} /> : null}
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.container, { backgroundColor: colors.background }]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              {...refreshProps}
              {...(header && { progressViewOffset: insets.top, tintColor: colors.onHeader })}
            />
          )
        }
        scrollEventThrottle={32}
        onScroll={header ? handleScroll : undefined}
      >
        {header}
        <View style={[styles.content, { paddingBottom: SPACING.lg + bottomInset }]}>
          {children}
        </View>
      </ScrollView>
      {/* Keeps the light status bar readable once the header has moved away. */}
      {!isAtTop && (
        <View
          style={[
            styles.statusBarCover,
            { height: insets.top, backgroundColor: headerGradient[0] },
          ]}
        />
      )}
      {isPastHeader && compactTitle ? <CompactHeader title={compactTitle} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  overscroll: { position: 'absolute', top: 0, start: 0, end: 0, height: '50%' },
  statusBarCover: { position: 'absolute', top: 0, start: 0, end: 0 },
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import MediaImage from './MediaImage.js';
import Row from './Row.js';
import { useTheme } from './ThemeContext.js';
import ZoomableView from './ZoomableView.js';

/**
 * Shows `sources` full-screen while it is mounted. `renderFooter(index)` adds content below the
 * photo. A caller that opens another modal next hides it with `isVisible` and waits for `onDismiss`.
 */
export default function PhotoViewer({
  sources,
  initialIndex = 0,
  isVisible = true,
  renderFooter,
  onClose,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { colors, direction, isRightToLeft, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  const lastIndex = sources.length - 1;
  const index = Math.min(selectedIndex, lastIndex);
  const position = t('media.photoPosition', { position: index + 1, total: sources.length });

  function moveBy(step) {
    setSelectedIndex(Math.min(Math.max(index + step, 0), lastIndex));
  }

  return (
    <Modal
      aria-label={position}
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* A Modal has its own native root, which needs its own gesture root and direction. */}
      <GestureHandlerRootView
        style={[
          styles.root,
          { direction, backgroundColor: colors.viewer },
          { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <Row isSpread style={styles.bar}>
          <IconButton icon="close" variant="header" label={t('action.close')} onPress={onClose} />
          {lastIndex > 0 && (
            <Row>
              <IconButton
                icon="chevron-left"
                variant="header"
                label={t('media.previousPhoto')}
                isDisabled={index === 0}
                onPress={() => moveBy(-1)}
              />
              <AppText variant="secondary" color="onHeader" maxFontSizeMultiplier={1.3}>
                {position}
              </AppText>
              <IconButton
                icon="chevron-right"
                variant="header"
                label={t('media.nextPhoto')}
                isDisabled={index === lastIndex}
                onPress={() => moveBy(1)}
              />
            </Row>
          )}
        </Row>
        <ZoomableView
          key={index}
          onSwipe={(side) => moveBy(side === (isRightToLeft ? 'right' : 'left') ? 1 : -1)}
        >
          <MediaImage
            source={sources[index]}
            label={position}
            contentFit="contain"
            style={[styles.photo, { backgroundColor: colors.viewer }]}
          />
        </ZoomableView>
        {renderFooter?.(index)}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, gap: SPACING.md },
  bar: { paddingHorizontal: SPACING.lg },
  photo: { flex: 1 },
});

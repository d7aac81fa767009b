import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useTheme } from './ThemeContext.js';

/** A modal layer that the backdrop and Android's back button close. */
export default function Overlay({ label, isVisible, onClose, onDismiss, style, children }) {
  const { t } = useTranslation();
  const { colors, direction, isMotionReduced } = useTheme();
  return (
    <Modal
      aria-label={label}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* A Modal has its own native root, which does not inherit the app's direction. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.root, { direction }, style]}>
        <Pressable
          role="button"
          aria-label={t('action.close')}
          onPress={() => onClose()}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useTheme } from './ThemeContext.js';

/**
 * A modal layer that the backdrop, Android's back button and VoiceOver's escape gesture close.
 * Screen readers skip the backdrop and start on the children, which need their own way to close.
 */
export default function Overlay({ label, isVisible, onClose, onDismiss, style, children }) {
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
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={() => onClose()}
        style={[styles.root, { direction }, style]}
      >
        <Pressable
          accessible={false}
          aria-hidden
          tabIndex={-1}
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

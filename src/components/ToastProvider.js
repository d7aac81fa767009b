import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';
import { useTheme } from './ThemeContext.js';

const TOAST_DURATION_MILLISECONDS = 4000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 84;

const ToastContext = createContext(null);

/** Returns `showToast(message, { isError })`. */
export function useToast() {
  return useContext(ToastContext);
}

export default function ToastProvider({ children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message, options) => setToast({ message, ...options }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Row
          gap="md"
          style={[
            styles.toast,
            { bottom: insets.bottom + BOTTOM_OFFSET, backgroundColor: colors.text },
          ]}
        >
          <Icon name={toast.isError ? 'alert-circle' : 'check-circle'} color="background" />
          <AppText color="background" style={styles.message}>
            {toast.message}
          </AppText>
        </Row>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    start: SPACING.lg,
    end: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});

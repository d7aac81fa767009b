import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Toast from './Toast.js';

const SUCCESS_DURATION_MILLISECONDS = 4000;
// An error is longer to read and says what to do.
const ERROR_DURATION_MILLISECONDS = 7000;

const ToastContext = createContext(null);

/** Returns `showToast(message, { isError })`. */
export function useToast() {
  return useContext(ToastContext);
}

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  // A new id remounts the toast, so that a repeated message is announced again.
  const showToast = useCallback(
    (message, options) =>
      setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, ...options })),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const duration = toast.isError ? ERROR_DURATION_MILLISECONDS : SUCCESS_DURATION_MILLISECONDS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* It stays mounted, since it learns of the keyboard only when that opens. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {toast && <Toast key={toast.id} message={toast.message} isError={toast.isError} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'none' },
});

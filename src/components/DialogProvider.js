import { createContext, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Overlay from './Overlay.js';
import { useTheme } from './ThemeContext.js';

const DialogContext = createContext(null);

/**
 * Returns `askConfirmation({ title, message, confirmLabel, cancelLabel, isDestructive })`, which
 * resolves to whether the user confirmed.
 */
export function useConfirmation() {
  return useContext(DialogContext);
}

export default function DialogProvider({ children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [dialog, setDialog] = useState(null);
  const askConfirmation = useCallback(
    (options) => new Promise((resolve) => setDialog({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <DialogContext value={askConfirmation}>
      {children}
      {dialog && (
        <Overlay
          label={dialog.title}
          isVisible
          onClose={() => closeDialog(false)}
          style={styles.overlay}
        >
          <ScrollView
            style={[styles.dialog, { backgroundColor: colors.card }]}
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="section">
              {dialog.title}
            </AppText>
            <AppText color="textSecondary" style={styles.message}>
              {dialog.message}
            </AppText>
            <Button
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              label={dialog.confirmLabel}
              onPress={() => closeDialog(true)}
            />
            <Button
              variant="text"
              label={dialog.cancelLabel ?? t('action.cancel')}
              onPress={() => closeDialog(false)}
            />
          </ScrollView>
        </Overlay>
      )}
    </DialogContext>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center' },
  dialog: {
    flexGrow: 0,
    maxHeight: '85%',
    marginHorizontal: SPACING.xl,
    borderRadius: RADIUS.header,
  },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  message: { marginBottom: SPACING.sm },
});

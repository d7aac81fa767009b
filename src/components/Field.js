import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import AppText from './AppText.js';
import Column from './Column.js';
import Row from './Row.js';

/** The label above a form control, and its error or hint and its counter below. */
export default function Field({ label, hint, error, counter, style, children }) {
  useAnnouncement(error);
  return (
    <Column gap="xs" style={style}>
      <AppText variant="secondary" weight="medium">
        {label}
      </AppText>
      {children}
      {error || hint || counter ? (
        <Row style={styles.footer}>
          <AppText
            variant="secondary"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {error ?? hint}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {counter}
          </AppText>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start' },
  message: { flex: 1 },
});

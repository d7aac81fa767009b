import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChangeAnnouncement } from '../hooks/useChangeAnnouncement.js';
import AppText from './AppText.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

/** `label` names the quantity for screen readers; `valueLabel` is the value as shown. */
export default function Stepper({ label, value, valueLabel, min, max, step = 1, onChange }) {
  const { t } = useTranslation();
  useChangeAnnouncement(valueLabel);
  return (
    <Row gap="xs">
      <IconButton
        icon="minus"
        variant="tinted"
        label={t('form.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <AppText variant="label" isCentered style={styles.value}>
        {valueLabel}
      </AppText>
      <IconButton
        icon="plus"
        variant="tinted"
        label={t('form.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 56 },
});

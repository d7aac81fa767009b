import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../../components/IconButton.js';
import Row from '../../../components/Row.js';
import TimeField from '../../../components/TimeField.js';
import { SPACING } from '../../../utils/theme.js';
import { endsOnNextDay, parseInterval } from './hoursForm.js';

export default function IntervalFields({ interval, showsErrors, isRemovable, onChange, onRemove }) {
  const { t } = useTranslation();
  const times = parseInterval(interval);
  const getFieldProps = (name) => ({
    value: interval[name],
    error: showsErrors && times[name] === null ? t('form.invalidTime') : undefined,
    onChangeText: (text) => onChange({ ...interval, [name]: text }),
    style: styles.field,
  });
  return (
    <Row style={styles.row}>
      <TimeField label={t('owner.hours.opens')} {...getFieldProps('open')} />
      <TimeField
        label={t('owner.hours.closes')}
        hint={endsOnNextDay(interval) ? t('owner.hours.nextDay') : undefined}
        {...getFieldProps('close')}
      />
      {isRemovable && (
        <IconButton
          icon="close"
          label={t('owner.hours.removeInterval')}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flex: 1 },
  // Level with the inputs, below their labels.
  removeButton: { marginTop: SPACING.xl, marginEnd: -SPACING.sm },
});

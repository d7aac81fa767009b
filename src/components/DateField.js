import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat.js';
import { useServices } from '../hooks/useServices.js';
import { joinDetails } from '../utils/format.js';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import EnterTransition from './EnterTransition.js';
import Field from './Field.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

/** Picks a 'YYYY-MM-DD' date with the phone's date picker. `value` may be null. */
export default function DateField({ label, value, minimumDate, error, onChange, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value ? formatDate(value) : t('form.chooseDate');

  return (
    <Field label={label} error={error} style={style}>
      <Touchable
        aria-label={joinDetails([label, valueLabel])}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        style={[
          styles.control,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : colors.outline },
        ]}
      >
        <Icon name="calendar-blank-outline" size={20} color="primary" />
        <AppText color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {valueLabel}
        </AppText>
      </Touchable>
      {isOpen && (
        <EnterTransition>
          <DatePicker
            date={value}
            minimumDate={minimumDate}
            onSelect={(date) => {
              setIsOpen(false);
              onChange(date);
            }}
            onCancel={() => setIsOpen(false)}
          />
        </EnterTransition>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  value: { flex: 1 },
});

import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from '../components/Button.js';
import { useTheme } from '../components/ThemeContext.js';

function getInitialValue(date, minimumDate) {
  const initialDate = date ? parseISO(date) : new Date();
  return minimumDate ? max([initialDate, parseISO(minimumDate)]) : initialDate;
}

/** The system's picker for a 'YYYY-MM-DD' date: a dialog on Android, an inline calendar on iOS. */
export default function DatePicker({ date, minimumDate, onSelect, onCancel }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  // Android reopens its dialog whenever `value` changes identity.
  const [value, setValue] = useState(() => getInitialValue(date, minimumDate));
  const selectDate = (selectedDate) => onSelect(lightFormat(selectedDate, 'yyyy-MM-dd'));
  // The inline calendar reports no tap on the date that it shows, and does report a turn of its
  // month wheel, so a button confirms the choice.
  const isInline = Platform.OS === 'ios';
  return (
    <>
      <DateTimePicker
        mode="date"
        display={isInline ? 'inline' : 'default'}
        value={value}
        minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
        locale={i18n.language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, selectedDate) =>
          isInline ? setValue(selectedDate) : selectDate(selectedDate)
        }
        onDismiss={onCancel}
      />
      {isInline && (
        <Button variant="secondary" label={t('action.done')} onPress={() => selectDate(value)} />
      )}
    </>
  );
}

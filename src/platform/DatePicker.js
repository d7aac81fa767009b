import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useTheme } from '../components/ThemeContext.js';

/** The system's picker for a 'YYYY-MM-DD' date: a dialog on Android, an inline calendar on iOS. */
export default function DatePicker({ date, minimumDate, onSelect, onCancel }) {
  const { i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  // Android reopens its dialog whenever `value` changes identity.
  const [initialValue] = useState(() => (date ? parseISO(date) : new Date()));
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={initialValue}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      locale={i18n.language}
      accentColor={colors.primary}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, selectedDate) => onSelect(lightFormat(selectedDate, 'yyyy-MM-dd'))}
      onDismiss={onCancel}
    />
  );
}

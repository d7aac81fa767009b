import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isPossibleTime } from '../../../domain/mosqueTimes.js';
import TimeField from '../../components/TimeField.js';
import { parseTypedTime } from '../../utils/format.js';
import { getTimeFaultMessage } from './timetableMessages.js';

/**
 * A TimeField of a react-hook-form form that accepts only an hour at which `prayer` can be.
 * `validateTime(time, formValues)` adds a rule for a valid time, and returns its message or null.
 */
export default function PrayerTimeField({
  control,
  name,
  prayer,
  isRequired = false,
  validateTime,
  ...fieldProps
}) {
  const { t } = useTranslation();

  function validateText(text, formValues) {
    if (text.trim() === '') return !isRequired || t('form.invalidTime');
    const time = parseTypedTime(text);
    if (!time) return t('form.invalidTime');
    if (!isPossibleTime(prayer, time)) return getTimeFaultMessage({ prayer }, t);
    return validateTime?.(time, formValues) ?? true;
  }

  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate: validateText } });
  return (
    <TimeField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}

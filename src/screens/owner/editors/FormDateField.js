import { useController } from 'react-hook-form';
import DateField from '../../../components/DateField.js';

/** A DateField bound to a react-hook-form field. */
export default function FormDateField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });

  function selectDate(date) {
    field.onChange(date);
    // A picker has no blur event, and the form validates a field once it has been left.
    field.onBlur();
  }

  return (
    <DateField
      value={field.value}
      error={fieldState.error?.message}
      onChange={selectDate}
      {...props}
    />
  );
}

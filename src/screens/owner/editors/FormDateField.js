import { useController } from 'react-hook-form';
import DateField from '../../../components/DateField.js';

/** A DateField bound to a react-hook-form field. */
export default function FormDateField({ control, name, rules, ...props }) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <DateField
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      {...props}
    />
  );
}

import { useController } from 'react-hook-form';
import TextField from './TextField.js';

/** A TextField bound to a react-hook-form field. */
export default function FormTextField({ control, name, rules, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}

import { parseTypedTime } from '../utils/format.js';
import TextField from './TextField.js';

const TIME_PLACEHOLDER = '--:--';

/** A time typed on the number pad and completed on blur. Read `value` with parseTypedTime. */
export default function TimeField({ value, onChangeText, ...props }) {
  return (
    <TextField
      value={value}
      onChangeText={onChangeText}
      onBlur={() => onChangeText(parseTypedTime(value) ?? value)}
      placeholder={TIME_PLACEHOLDER}
      inputMode="numeric"
      maxLength={5}
      selectTextOnFocus
      isLeftToRight
      {...props}
    />
  );
}

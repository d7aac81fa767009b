import { useState } from 'react';
import { isValidDate } from '../../domain/calendarDate.js';
import TextField from '../../src/components/TextField.js';

/** Selects the date as soon as a whole one is typed. */
export default function FakeDatePicker({ onSelect }) {
  const [text, setText] = useState('');

  function handleChange(newText) {
    setText(newText);
    if (isValidDate(newText)) onSelect(newText);
  }

  return (
    <TextField
      label="YYYY-MM-DD"
      value={text}
      onChangeText={handleChange}
      autoFocus
      isLeftToRight
    />
  );
}

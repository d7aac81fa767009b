import { StyleSheet } from 'react-native';
import Chip from './Chip.js';
import Row from './Row.js';

/** A multiple choice among `options`, each `{ value, label, icon }`. */
export default function ChipSelect({ label, options, values, onChange }) {
  function toggleValue(value) {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Row isWrapping role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { rowGap: 2 },
});

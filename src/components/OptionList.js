import Icon from './Icon.js';
import ListCard from './ListCard.js';
import ListRow from './ListRow.js';

/** A single choice among `options`, each `{ value, label, description, icon }`. */
export default function OptionList({ label, options, value, onChange }) {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            icon={option.icon}
            title={option.label}
            subtitle={option.description}
            onPress={() => onChange(option.value)}
            trailing={
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primary' : 'outline'}
              />
            }
          />
        );
      })}
    </ListCard>
  );
}

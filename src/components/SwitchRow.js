import { Switch } from 'react-native';
import ListRow from './ListRow.js';
import { useTheme } from './ThemeContext.js';

export default function SwitchRow({ icon, title, subtitle, isOn, isDisabled = false, onChange }) {
  const { colors } = useTheme();
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={isOn}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.accent }}
          thumbColor={colors.onHeader}
        />
      }
    />
  );
}

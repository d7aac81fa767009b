import { StyleSheet } from 'react-native';
import { SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Column from './Column.js';
import Icon from './Icon.js';
import OptionalTouchable from './OptionalTouchable.js';

/** A row that can be pressed ends in a chevron, unless `trailing` replaces it. */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  isDestructive = false,
  onPress,
  ...props
}) {
  return (
    <OptionalTouchable onPress={onPress} style={styles.row} {...props}>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />}
      <Column isFlexible>
        <AppText variant="label" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {onPress && trailing === undefined && <Icon name="chevron-right" color="textSecondary" />}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  value: { flexShrink: 1, maxWidth: '45%' },
});

import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../utils/theme.js';
import AppText from './AppText.js';
import Column from './Column.js';
import Icon from './Icon.js';
import MemberText from './MemberText.js';
import Row from './Row.js';
import { useTheme } from './ThemeContext.js';
import Touchable from './Touchable.js';

const DEFAULT_ICONS = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** `tone` is info, success, warning or danger; `action` is `{ label, onPress }`. */
export default function Banner({
  tone = 'info',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  isMemberText = false,
  action,
}) {
  const { colors } = useTheme();
  const Text = isMemberText ? MemberText : AppText;
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={icon} color={tone} />
      <Column isFlexible>
        {title ? (
          <Text variant="secondary" weight="bold" color={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondary" weight="bold" color={tone} isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.card },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '36%',
    marginVertical: -SPACING.sm,
    justifyContent: 'center',
  },
});

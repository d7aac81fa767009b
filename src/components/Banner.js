import { StyleSheet } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow.js';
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
  const isNarrow = useIsNarrow();
  const actionButton = action && (
    <Touchable
      onPress={() => action.onPress()}
      style={[styles.action, isNarrow ? styles.actionBelow : styles.actionBeside]}
    >
      <AppText
        variant="secondary"
        weight="bold"
        color={tone}
        isCentered={!isNarrow}
        style={isNarrow && styles.link}
      >
        {action.label}
      </AppText>
    </Touchable>
  );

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
        {isNarrow && actionButton}
      </Column>
      {!isNarrow && actionButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.card },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  link: { textDecorationLine: 'underline' },
  actionBeside: { maxWidth: '36%', marginVertical: -SPACING.sm },
  actionBelow: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});

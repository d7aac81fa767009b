import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Column from './Column.js';
import MemberText from './MemberText.js';
import { useTheme } from './ThemeContext.js';

/** An owner's or moderator's answer, inside a Card. */
export default function ReplyNote({ label, text }) {
  const { colors } = useTheme();
  return (
    <Column style={[styles.note, { backgroundColor: colors.muted }]}>
      <AppText variant="secondary" color="textSecondary">
        {label}
      </AppText>
      <MemberText>{text}</MemberText>
    </Column>
  );
}

const styles = StyleSheet.create({
  note: { padding: SPACING.md, borderRadius: RADIUS.chip },
});

import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText.js';
import Column from '../../../components/Column.js';
import MemberText from '../../../components/MemberText.js';
import { useTheme } from '../../../components/ThemeContext.js';
import { RADIUS, SPACING } from '../../../utils/theme.js';

/** Someone's own words, or nothing when `text` is empty. */
export default function Quote({ label, text }) {
  const { colors } = useTheme();
  if (!text) return null;
  return (
    <Column style={[styles.quote, { backgroundColor: colors.muted }]}>
      {label && (
        <AppText variant="secondary" color="textSecondary">
          {label}
        </AppText>
      )}
      <MemberText selectable>{text}</MemberText>
    </Column>
  );
}

const styles = StyleSheet.create({
  quote: { padding: SPACING.md, borderRadius: RADIUS.chip },
});

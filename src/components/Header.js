import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING, TOUCH_TARGET } from '../utils/theme.js';
import AppText from './AppText.js';
import BackButton from './BackButton.js';
import Column from './Column.js';
import GradientBackground from './GradientBackground.js';
import MemberText from './MemberText.js';
import Row from './Row.js';

/** `leading` replaces the title; `actions` are header IconButtons; children go below the bar. */
export default function Header({
  title,
  subtitle,
  leading,
  actions,
  hasBackButton = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <GradientBackground style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <Row gap="md" style={styles.bar}>
        {hasBackButton && <BackButton />}
        <Column isFlexible>
          {leading}
          {title ? (
            <AppText
              role="heading"
              variant="subtitle"
              color="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <MemberText variant="secondary" color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </MemberText>
          ) : null}
        </Column>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderBottomStartRadius: RADIUS.header,
    borderBottomEndRadius: RADIUS.header,
  },
  bar: { minHeight: TOUCH_TARGET },
});

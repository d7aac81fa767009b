import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import GradientBackground from '../../components/GradientBackground.js';
import { useTheme } from '../../components/ThemeContext.js';
import { RADIUS, SPACING } from '../../utils/theme.js';

/** A hero on the gradient above a panel that holds the step's controls. */
export default function OnboardingLayout({ hero, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <GradientBackground style={[styles.fill, { paddingTop: insets.top }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>{hero}</View>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: SPACING.lg + insets.bottom },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  panel: {
    gap: SPACING.md,
    padding: 20,
    borderTopStartRadius: RADIUS.header,
    borderTopEndRadius: RADIUS.header,
  },
});

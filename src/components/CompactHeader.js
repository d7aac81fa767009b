import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import BackButton from './BackButton.js';
import EnterTransition from './EnterTransition.js';
import GradientBackground from './GradientBackground.js';
import Row from './Row.js';

/** Keeps the title and the way back in view after a tall Header has scrolled away. */
export default function CompactHeader({ title }) {
  const insets = useSafeAreaInsets();
  return (
    <EnterTransition style={styles.frame}>
      <GradientBackground style={{ paddingTop: insets.top }}>
        <Row gap="md" style={styles.bar}>
          <BackButton />
          <AppText
            variant="subtitle"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </AppText>
        </Row>
      </GradientBackground>
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', top: 0, start: 0, end: 0 },
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  title: { flex: 1 },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { SPACING } from '../utils/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';

const ILLUSTRATION_SIZE = 116;
// On a short screen the full size would push the message and its action out of view.
const SMALL_ILLUSTRATION_SIZE = 72;
const SHORT_SCREEN_HEIGHT = 700;
const STAR_PATH = 'M24 7l5 5h7v7l5 5-5 5v7h-7l-5 5-5-5h-7v-7l-5-5 5-5v-7h7z';

/** An illustration with one `action`, which is `{ label, icon, onPress }`. */
export default function EmptyState({ icon, tone = 'success', title, message, action }) {
  const { colors } = useTheme();
  const tint = colors[`${tone}Tint`];
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const size = isShortScreen ? SMALL_ILLUSTRATION_SIZE : ILLUSTRATION_SIZE;
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
        <Svg viewBox="5 5 38 38" width={size} height={size} style={styles.star}>
          <Path d={STAR_PATH} fill={tint} stroke={tint} strokeWidth={3} strokeLinejoin="round" />
        </Svg>
        <Icon name={icon} size={size * 0.4} color={tone} />
      </View>
      <AppText role="heading" variant="section" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  star: { position: 'absolute' },
  action: { marginTop: SPACING.sm },
});

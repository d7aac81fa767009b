import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from './ThemeContext.js';

const TILE_SIZE = 48;
// An eight-pointed star with the lines that join it to its neighbours.
const STAR_TILE_PATH =
  'M24 7l5 5h7v7l5 5-5 5v7h-7l-5 5-5-5h-7v-7l-5-5 5-5v-7h7z' +
  'M24 0v7M24 41v7M0 24h7M41 24h7M0 0l12 12M48 0L36 12M0 48l12-12M48 48L36 36';

/** The brand gradient with the star pattern. Text on it uses the onHeader colours. */
export default function GradientBackground({ style, children }) {
  const { colors, headerGradient } = useTheme();
  const patternId = useId();
  return (
    <LinearGradient
      colors={headerGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.container, style]}
    >
      <View aria-hidden style={styles.pattern}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={TILE_SIZE}
              height={TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path d={STAR_TILE_PATH} stroke={colors.onHeader} fill="none" />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  pattern: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    start: 0,
    end: 0,
    opacity: 0.07,
    pointerEvents: 'none',
  },
});

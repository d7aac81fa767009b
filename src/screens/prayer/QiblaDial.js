import { useEffect, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../components/ThemeContext.js';
import { SPACING } from '../../utils/theme.js';
import CardinalPoints from './CardinalPoints.js';
import DialFace from './DialFace.js';

const MAXIMUM_SIZE = 380;
const MAXIMUM_SHARE_OF_HEIGHT = 0.44;
// Critically damped. Smoothing by time and not by reading lets the needle arrive on Android, which
// stops reporting once the phone is still.
const SPRING = { stiffness: 100, damping: 20, mass: 1, useNativeDriver: true };

/** The dial turns against `reading.heading`. Without a reading it rests with north up. */
export default function QiblaDial({ bearing, reading }) {
  const { colors, isMotionReduced } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAXIMUM_SIZE, width - 2 * SPACING.lg, height * MAXIMUM_SHARE_OF_HEIGHT);
  const heading = reading?.heading;
  const isAligned = reading?.isAligned ?? false;
  const [animatedHeading] = useState(() => new Animated.Value(0));
  const [rotation] = useState(() =>
    animatedHeading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] }),
  );

  useEffect(() => {
    if (heading === undefined || isMotionReduced) animatedHeading.setValue(heading ?? 0);
    else Animated.spring(animatedHeading, { toValue: heading, ...SPRING }).start();
  }, [animatedHeading, heading, isMotionReduced]);

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={20} height={14} opacity={reading ? 1 : 0}>
        <Path d="M0 0h20L10 14z" fill={isAligned ? colors.accent : colors.onHeader} />
      </Svg>
      <Animated.View testID="qibla-dial" style={{ transform: [{ rotate: rotation }] }}>
        <CardinalPoints size={size} isUpright={!reading} />
        <DialFace bearing={bearing} size={size} isAligned={isAligned} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The corners of the turning square must not widen the screen.
  container: { alignItems: 'center', overflow: 'hidden' },
});

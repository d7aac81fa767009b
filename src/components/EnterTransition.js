import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useTheme } from './ThemeContext.js';

const DURATION_MILLISECONDS = 220;

/** Fades its children in on mount, from `offset` points below (or above, when negative). */
export default function EnterTransition({ offset = -8, style, ...props }) {
  const { isMotionReduced } = useTheme();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offset, 0] });

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MILLISECONDS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [isMotionReduced, progress]);

  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...props} />
  );
}

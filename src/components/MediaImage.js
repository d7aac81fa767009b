import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from './Icon.js';
import { useTheme } from './ThemeContext.js';

/** An uploaded or picked image. `source` is `{ uri, headers }`; without `label` it is decorative. */
export default function MediaImage({ source, label, contentFit = 'cover', style }) {
  const { colors, isMotionReduced } = useTheme();
  const { uri } = source;
  const authorization = source.headers?.Authorization;
  // Callers build `source` on each render, and a new object would load the image again.
  const stableSource = useMemo(
    () => ({ uri, headers: authorization && { Authorization: authorization } }),
    [uri, authorization],
  );
  const [failedSource, setFailedSource] = useState(null);

  return (
    <View
      {...(label && { accessible: true, role: 'img', 'aria-label': label })}
      style={[styles.frame, { backgroundColor: colors.muted }, style]}
    >
      {failedSource === stableSource ? (
        <Icon name="image-off-outline" color="textSecondary" />
      ) : (
        <Image
          accessibilityLabel=""
          source={stableSource}
          contentFit={contentFit}
          // A disk cache would keep proof and pending photos on the phone after signing out.
          cachePolicy="memory"
          transition={isMotionReduced ? 0 : 150}
          onError={() => setFailedSource(stableSource)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

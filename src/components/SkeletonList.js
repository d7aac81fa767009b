import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../utils/theme.js';
import Card from './Card.js';
import Column from './Column.js';
import { useTheme } from './ThemeContext.js';

export default function SkeletonList({ rowCount = 4 }) {
  const { t } = useTranslation();
  const { colors, isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  const fill = { backgroundColor: colors.muted };

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const fadeTo = (toValue) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return pulse.stop;
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('state.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_item, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.tile, fill]} />
          <Column gap="sm" isFlexible>
            <View style={[styles.line, styles.shortLine, fill]} />
            <View style={[styles.line, fill]} />
          </Column>
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { width: 44, height: 44, borderRadius: RADIUS.chip },
  line: { width: '85%', height: 12, borderRadius: RADIUS.badge },
  shortLine: { width: '55%' },
});

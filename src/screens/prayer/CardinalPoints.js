import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';

const POINTS = ['north', 'east', 'south', 'west'];
const RADIUS_SHARE = 0.32;

/** The dial's labels. Native text, unlike SVG text, is sure to join Arabic letters. */
export default memo(function CardinalPoints({ size, isUpright }) {
  const { t } = useTranslation();
  return POINTS.map((point, index) => {
    const transform = [
      { rotate: `${index * 90}deg` },
      { translateY: -size * RADIUS_SHARE },
      { rotate: `${isUpright ? -index * 90 : 0}deg` },
    ];
    return (
      <View key={point} style={[StyleSheet.absoluteFill, styles.layer]}>
        <AppText
          variant="label"
          weight="bold"
          color={point === 'north' ? 'sun' : 'onHeader'}
          maxFontSizeMultiplier={1}
          style={{ transform }}
        >
          {t(`qibla.point.${point}`)}
        </AppText>
      </View>
    );
  });
});

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center' },
});

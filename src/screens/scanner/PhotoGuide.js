import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import { useTheme } from '../../components/ThemeContext.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import FrameCorners from './FrameCorners.js';

const LINE_WIDTHS = ['100%', '92%', '97%', '58%'];
const TIP_ICONS = {
  fill: 'crop-free',
  light: 'white-balance-sunny',
  privacy: 'shield-check-outline',
};

export default function PhotoGuide() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View aria-hidden style={[styles.illustration, { backgroundColor: colors.successTint }]}>
        <View style={styles.frame}>
          <Card>
            <AppText variant="secondary" weight="bold">
              {t('scanner.photo.sampleHeading')}
            </AppText>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width, backgroundColor: colors.border }]} />
            ))}
          </Card>
          <FrameCorners />
        </View>
      </View>
      <Card style={styles.tips}>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <Row key={tip} gap="md">
            <IconTile icon={icon} size={36} />
            <AppText variant="secondary" style={styles.tip}>
              {t(`scanner.photo.tip.${tip}`)}
            </AppText>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.header,
  },
  frame: { width: '78%', maxWidth: 300, padding: SPACING.sm },
  line: { height: 7, borderRadius: RADIUS.round },
  tips: { gap: SPACING.md },
  tip: { flex: 1 },
});

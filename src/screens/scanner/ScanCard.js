import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Card from '../../components/Card.js';
import Column from '../../components/Column.js';
import IconButton from '../../components/IconButton.js';
import IconTile from '../../components/IconTile.js';
import MemberText from '../../components/MemberText.js';
import Row from '../../components/Row.js';
import Touchable from '../../components/Touchable.js';
import { useFormat } from '../../hooks/useFormat.js';
import { SPACING } from '../../utils/theme.js';
import { getScanTitle, summarizeScan, VERDICT_STYLES } from './verdicts.js';

export default function ScanCard({ scan, onOpen, onDelete }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { verdict, headline } = summarizeScan(scan, t);
  const { icon, tone, stripeColor } = VERDICT_STYLES[verdict];
  const title = getScanTitle(scan, t);
  return (
    <Card stripeColor={stripeColor} style={styles.card}>
      <Touchable onPress={onOpen} style={styles.content}>
        <IconTile icon={scan.source === 'photo' ? 'text-recognition' : 'barcode'} color={tone} />
        <Column isFlexible gap="xs">
          <Column>
            <MemberText variant="label" numberOfLines={2}>
              {title}
            </MemberText>
            <MemberText variant="secondary" color="textSecondary" numberOfLines={1}>
              {scan.previewIngredients.join(', ')}
            </MemberText>
          </Column>
          <Row isWrapping style={styles.details}>
            <Badge tone={tone} icon={icon} label={headline} />
            <AppText variant="badge" weight="regular" color="textSecondary">
              {formatTimestamp(scan.createdAt, 'short')}
            </AppText>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="trash-can-outline"
        label={t('scanner.history.deleteScan', { name: title })}
        onPress={onDelete}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingStart: SPACING.md,
  },
  details: { rowGap: SPACING.xs },
});

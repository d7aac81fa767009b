import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Badge from '../../components/Badge.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import HeaderCard from '../../components/HeaderCard.js';
import Icon from '../../components/Icon.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { QUEUES } from './queues.js';

/** The total of all queues, and a button to the first one that has items. */
export default function WorkloadCard({ counts, urgentReportCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const totalCount = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const queue = Object.keys(QUEUES).find((name) => counts[name] > 0);

  if (!queue) {
    return (
      <HeaderCard>
        <Row gap="md">
          <Icon name="check-circle" size={40} color="accent" />
          <Column isFlexible>
            <AppText variant="subtitle" color="onHeader">
              {t('moderation.emptyTitle')}
            </AppText>
            <AppText variant="secondary" color="onHeaderSecondary">
              {t('moderation.emptyMessage')}
            </AppText>
          </Column>
        </Row>
      </HeaderCard>
    );
  }

  return (
    <HeaderCard>
      <Row isSpread isWrapping>
        <Column accessible style={styles.total}>
          <AppText variant="secondary" color="onHeaderSecondary">
            {t('moderation.waiting')}
          </AppText>
          <Row gap="md" isWrapping>
            <AppText variant="hero" color="onHeader">
              {formatNumber(totalCount)}
            </AppText>
            {urgentReportCount > 0 && (
              <Badge
                tone="danger"
                icon="alert"
                label={t('moderation.urgentCount', { total: formatNumber(urgentReportCount) })}
              />
            )}
          </Row>
        </Column>
        <Button
          variant="accent"
          label={t('moderation.start')}
          onPress={() => navigation.navigate('ModerationQueue', { queue })}
          style={styles.button}
        />
      </Row>
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 8, flexShrink: 1 },
  button: { flexGrow: 1 },
});

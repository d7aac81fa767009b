import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import IconTile from '../../components/IconTile.js';
import Row from '../../components/Row.js';
import { useFormat } from '../../hooks/useFormat.js';
import { SPACING } from '../../utils/theme.js';
import { QUEUES } from './queues.js';

export default function QueueTile({ queue, count }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { icon, color } = QUEUES[queue];
  return (
    <Card
      accessibilityHint={t('moderation.waitingCount', { count })}
      onPress={() => navigation.navigate('ModerationQueue', { queue })}
      style={styles.tile}
    >
      <Row isSpread isWrapping>
        <IconTile icon={icon} color={color} size={40} />
        {count > 0 ? (
          <AppText variant="title">{formatNumber(count)}</AppText>
        ) : (
          <Icon name="check" color="success" />
        )}
      </Row>
      <AppText variant="label">{t(`moderation.queue.${queue}`)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '45%', padding: SPACING.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ErrorBanner from '../../components/ErrorBanner.js';
import Header from '../../components/Header.js';
import IconTile from '../../components/IconTile.js';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import QueryView from '../../components/QueryView.js';
import Row from '../../components/Row.js';
import Screen from '../../components/Screen.js';
import Section from '../../components/Section.js';
import { QUEUES, useQueueCounts } from './queues.js';
import QueueTile from './QueueTile.js';
import WorkloadCard from './WorkloadCard.js';

const RECORD_LINKS = [
  { name: 'log', icon: 'history', routeName: 'DecisionLog' },
  { name: 'suspensions', icon: 'account-cancel-outline', routeName: 'SuspendedMembers' },
  { name: 'unlisted', icon: 'store-off-outline', routeName: 'UnlistedPlaces' },
];

export default function ModerationScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useQueueCounts();

  function renderOverview({ counts }) {
    return (
      <>
        <ErrorBanner error={query.error} onRetry={query.refetch} />
        <Row isWrapping gap="md" style={styles.grid}>
          {Object.keys(QUEUES).map((queue) => (
            <QueueTile key={queue} queue={queue} count={counts[queue]} />
          ))}
        </Row>
        <Section title={t('moderation.records')}>
          <ListCard>
            {RECORD_LINKS.map(({ name, icon, routeName }) => (
              <ListRow
                key={name}
                leading={<IconTile icon={icon} size={36} />}
                title={t(`moderation.${name}.title`)}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </ListCard>
        </Section>
      </>
    );
  }

  return (
    <Screen
      isHeaderScrolling
      onRefresh={query.refetch}
      header={
        <Header title={t('profile.moderation')}>
          {query.data && <WorkloadCard {...query.data} />}
        </Header>
      }
    >
      <QueryView query={query}>{renderOverview}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
});

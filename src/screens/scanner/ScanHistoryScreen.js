import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import PagedList from '../../components/PagedList.js';
import Screen from '../../components/Screen.js';
import { openTab } from '../../navigation/navigationRef.js';
import ScanCard from './ScanCard.js';
import { useScanDeletion } from './useScanDeletion.js';
import { useScanHistory } from './useScanQueries.js';

export default function ScanHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useScanHistory();
  const { deleteOneScan, deleteHistory } = useScanDeletion();

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('scanner.history.title')}
          subtitle={t('scanner.guidance.title')}
          actions={
            query.items?.length > 0 && (
              <IconButton
                variant="header"
                icon="delete-sweep-outline"
                label={t('scanner.history.deleteAll')}
                onPress={deleteHistory}
              />
            )
          }
        />
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <ScanCard
            scan={item}
            onOpen={() => navigation.navigate('ScanResult', { scanId: item.id })}
            onDelete={() => deleteOneScan(item.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="barcode-scan"
            title={t('scanner.history.emptyTitle')}
            message={t('scanner.history.emptyMessage')}
            action={{ label: t('scanner.history.emptyAction'), onPress: () => openTab('Scanner') }}
          />
        }
      />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import QueryView from '../../components/QueryView.js';
import Screen from '../../components/Screen.js';
import { openTab } from '../../navigation/navigationRef.js';
import ResultSummary from './ResultSummary.js';
import ScanFindings from './ScanFindings.js';
import { useScanDeletion } from './useScanDeletion.js';
import { useScan } from './useScanQueries.js';

export default function ScanResultScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { scanId } = route.params;
  const query = useScan(scanId);
  const { deleteOneScan } = useScanDeletion({
    onDeleted: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <Screen
      isHeaderScrolling
      header={
        <Header
          title={t('scanner.result.title')}
          actions={
            query.data && (
              <IconButton
                variant="header"
                icon="trash-can-outline"
                label={t('action.delete')}
                onPress={() => deleteOneScan(scanId)}
              />
            )
          }
        >
          {query.data && <ResultSummary scan={query.data} />}
        </Header>
      }
      footer={
        <Button
          icon="barcode-scan"
          label={t('scanner.result.scanAnother')}
          onPress={() => openTab('Scanner')}
        />
      }
    >
      <QueryView query={query}>{(scan) => <ScanFindings scan={scan} />}</QueryView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { fetchAccountExport } from '../../api/accounts.js';
import ListRow from '../../components/ListRow.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useServices } from '../../hooks/useServices.js';
import { useWrite } from '../../hooks/useWrite.js';

export default function ExportRow() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useServices();
  const dataExport = useWrite(
    async () => {
      const data = await fetchAccountExport();
      await files.shareJson({ name: `mahalla-${data.exportedAt.slice(0, 10)}.json`, data });
    },
    { showsErrorToast: true },
  );
  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('profile.export')}
      subtitle={t('profile.exportHint')}
      aria-busy={dataExport.isPending}
      trailing={
        dataExport.isPending ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined
      }
      onPress={() => !dataExport.isPending && dataExport.submit()}
    />
  );
}

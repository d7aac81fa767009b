import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import SegmentedControl from '../../components/SegmentedControl.js';

export default function ScannerHeader({ hasHistory = false, quota, mode, onModeChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Header
      hasBackButton={false}
      title={t('scanner.title')}
      subtitle={
        quota
          ? t('scanner.remaining', { remaining: quota.remainingCount, limit: quota.limit })
          : t('scanner.subtitle')
      }
      actions={
        hasHistory && (
          <IconButton
            variant="header"
            icon="history"
            label={t('scanner.history.title')}
            onPress={() => navigation.navigate('ScanHistory')}
          />
        )
      }
    >
      {mode && (
        <SegmentedControl
          variant="header"
          label={t('scanner.mode.label')}
          value={mode}
          onChange={onModeChange}
          options={[
            { value: 'barcode', icon: 'barcode-scan', label: t('scanner.mode.barcode') },
            { value: 'photo', icon: 'camera-outline', label: t('scanner.mode.photo') },
          ]}
        />
      )}
    </Header>
  );
}

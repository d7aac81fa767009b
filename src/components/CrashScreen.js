import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState.js';
import Header from './Header.js';
import Screen from './Screen.js';

export default function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('about.appName')} hasBackButton={false} />}>
      <EmptyState
        icon="lightning-bolt-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </Screen>
  );
}

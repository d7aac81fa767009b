import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Screen from '../../components/Screen.js';
import { openSignIn } from '../../navigation/signInFlow.js';
import { useMember } from '../../stores/sessionStore.js';
import { createBarcodeFilter } from './barcodeFilter.js';
import BarcodeMode from './BarcodeMode.js';
import BarcodeSheet from './BarcodeSheet.js';
import LimitReached from './LimitReached.js';
import MissingProduct from './MissingProduct.js';
import PhotoGuide from './PhotoGuide.js';
import PhotoSourceButtons from './PhotoSourceButtons.js';
import ScannerHeader from './ScannerHeader.js';
import { useBarcodeScan } from './useBarcodeScan.js';
import { useScanQuota } from './useScanQueries.js';

export default function ScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const member = useMember();
  const [mode, setMode] = useState('barcode');
  const [isTyping, setIsTyping] = useState(false);
  const [barcodeFilter] = useState(createBarcodeFilter);
  const { quota, refetchQuota } = useScanQuota();
  const scan = useBarcodeScan({ onLimitReached: refetchQuota });

  function changeMode(nextMode) {
    if (nextMode === 'barcode') scan.reset();
    setMode(nextMode);
  }

  function openCrop(image) {
    navigation.navigate('ScanCrop', { image, barcode: scan.missingProduct?.barcode });
    // A later photo may be of another product, so it must not inherit this barcode.
    scan.reset();
  }

  if (!member) {
    return (
      <Screen header={<ScannerHeader />}>
        <EmptyState
          icon="barcode-scan"
          title={t('scanner.signedOut.title')}
          message={t('scanner.signedOut.message')}
          action={{ variant: 'primary', label: t('scanner.signedOut.action'), onPress: openSignIn }}
        />
      </Screen>
    );
  }

  if (quota?.remainingCount === 0) {
    return (
      <Screen header={<ScannerHeader hasHistory />}>
        <LimitReached quota={quota} />
      </Screen>
    );
  }

  const header = <ScannerHeader hasHistory quota={quota} mode={mode} onModeChange={changeMode} />;
  if (scan.missingProduct || mode === 'photo') {
    return (
      <Screen header={header} footer={<PhotoSourceButtons onPick={openCrop} />}>
        {scan.missingProduct ? (
          <MissingProduct product={scan.missingProduct} onDismiss={() => changeMode('barcode')} />
        ) : (
          <PhotoGuide />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <ErrorBanner error={scan.error} onRetry={scan.retry} />
          <Button
            variant="secondary"
            icon="dialpad"
            label={t('scanner.typed.title')}
            isLoading={scan.isPending}
            onPress={() => setIsTyping(true)}
          />
        </>
      }
    >
      <BarcodeMode
        barcodeFilter={barcodeFilter}
        isChecking={scan.isPending}
        isPaused={isTyping}
        onBarcode={scan.submit}
      />
      <BarcodeSheet
        isVisible={isTyping}
        onClose={() => setIsTyping(false)}
        onSubmit={scan.submit}
      />
    </Screen>
  );
}

import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { scanPhoto } from '../../api/scans.js';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Header from '../../components/Header.js';
import IconButton from '../../components/IconButton.js';
import Screen from '../../components/Screen.js';
import { useImagePicker } from '../../hooks/useImagePicker.js';
import { useServices } from '../../hooks/useServices.js';
import { useWrite } from '../../hooks/useWrite.js';
import { SPACING } from '../../utils/theme.js';
import CropEditor from './CropEditor.js';
import { isWholeFrame, toPixelRectangle, WHOLE_FRAME } from './cropGeometry.js';
import StatusPill from './StatusPill.js';
import { useScanCache, useScanQuota } from './useScanQueries.js';

export default function ScanCropScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const { imagePicker } = useServices();
  const cacheScan = useScanCache();
  const { refetchQuota } = useScanQuota();
  const [image, setImage] = useState(route.params.image);
  const [frame, setFrame] = useState(WHOLE_FRAME);

  // The swipe that goes back on iOS starts where the frame's handles are.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  async function sendPhoto(input, { idempotencyKey }) {
    const file = await imagePicker.prepareUpload(input.image, input.crop);
    const { barcode } = route.params;
    return scanPhoto(file, { barcode, language: i18n.language, idempotencyKey });
  }

  const write = useWrite(sendPhoto, {
    onSuccess(scan) {
      cacheScan(scan);
      if (navigation.isFocused()) navigation.replace('ScanResult', { scanId: scan.id });
    },
    onError: ({ code }) => code === 'scan_limit_reached' && refetchQuota(),
  });
  const pickImage = useImagePicker((nextImage) => {
    write.reset();
    setImage(nextImage);
    setFrame(WHOLE_FRAME);
  });

  function checkPhoto() {
    write.submit({ image, crop: isWholeFrame(frame) ? undefined : toPixelRectangle(frame, image) });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('scanner.crop.title')}
          actions={
            <IconButton
              variant="header"
              icon="camera-retake-outline"
              label={t('scanner.crop.retake')}
              isDisabled={write.isPending}
              onPress={() => pickImage('camera')}
            />
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={write.error} onRetry={checkPhoto} />
          <Button
            label={t('scanner.crop.submit')}
            isLoading={write.isPending}
            onPress={checkPhoto}
          />
          <Button
            variant="text"
            icon="arrow-expand-all"
            label={t('scanner.crop.wholePhoto')}
            isDisabled={write.isPending}
            onPress={() => {
              setFrame(WHOLE_FRAME);
              write.submit({ image });
            }}
          />
        </>
      }
    >
      <View style={styles.content}>
        {!write.error && (
          <AppText variant="secondary" color="textSecondary" isCentered>
            {t('scanner.crop.hint')}
          </AppText>
        )}
        <CropEditor image={image} frame={frame} isDisabled={write.isPending} onChange={setFrame} />
        {write.isPending && (
          <View style={styles.status}>
            <StatusPill isBusy label={t('scanner.crop.reading')} />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.md, padding: SPACING.lg },
  status: { position: 'absolute', start: SPACING.xxl, end: SPACING.xxl, bottom: SPACING.xxl },
});

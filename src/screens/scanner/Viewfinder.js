import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import { useTheme } from '../../components/ThemeContext.js';
import { useServices } from '../../hooks/useServices.js';
import { RADIUS, SPACING } from '../../utils/theme.js';
import FrameCorners from './FrameCorners.js';
import StatusPill from './StatusPill.js';

export default function Viewfinder({ barcodeFilter, isChecking, isPaused, onBarcode, onError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { camera, clock, haptics } = useServices();
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => barcodeFilter.resume(clock.now().getTime()), [barcodeFilter, clock]);

  function handleReading(digits) {
    const isBusy = isChecking || isPaused;
    if (!barcodeFilter.acceptReading(digits, clock.now().getTime(), { isBusy })) return;
    // A tick, since the success pattern would suggest a verdict.
    haptics.tick();
    onBarcode(digits);
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: colors.viewer }]}>
      <camera.BarcodeCamera isTorchOn={isTorchOn} onBarcode={handleReading} onError={onError} />
      <View style={[styles.frame, { boxShadow: `0 0 0 600px ${colors.backdrop}` }]}>
        <FrameCorners />
      </View>
      <View style={styles.status}>
        <StatusPill
          isBusy={isChecking}
          label={isChecking ? t('scanner.camera.checking') : t('scanner.camera.hint')}
        />
      </View>
      <IconButton
        role="switch"
        aria-checked={isTorchOn}
        icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
        label={t('scanner.camera.torch')}
        color={isTorchOn ? 'onAccent' : 'onHeader'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.torch, { backgroundColor: isTorchOn ? colors.sun : colors.backdrop }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.header,
    overflow: 'hidden',
  },
  frame: { width: '70%', maxWidth: 320, aspectRatio: 1.8, borderRadius: 6 },
  status: { position: 'absolute', start: SPACING.md, end: SPACING.md, bottom: SPACING.md },
  torch: { position: 'absolute', top: SPACING.md, end: SPACING.md },
});

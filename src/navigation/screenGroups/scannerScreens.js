import ScanCorrectionScreen from '../../screens/scanner/ScanCorrectionScreen.js';
import ScanCropScreen from '../../screens/scanner/ScanCropScreen.js';
import ScanHistoryScreen from '../../screens/scanner/ScanHistoryScreen.js';
import ScanResultScreen from '../../screens/scanner/ScanResultScreen.js';

export const SCANNER_SCREENS = {
  ScanCrop: ScanCropScreen,
  ScanResult: ScanResultScreen,
  ScanCorrection: ScanCorrectionScreen,
  ScanHistory: ScanHistoryScreen,
};

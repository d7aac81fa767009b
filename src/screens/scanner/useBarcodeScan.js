import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeBarcode } from '../../../domain/barcode.js';
import { scanBarcode } from '../../api/scans.js';
import { useWrite } from '../../hooks/useWrite.js';
import { useScanCache } from './useScanQueries.js';

/** Looks a barcode up and opens its result. `missingProduct` is set when it has no ingredients. */
export function useBarcodeScan({ onLimitReached }) {
  const { language } = useTranslation().i18n;
  const navigation = useNavigation();
  const cacheScan = useScanCache();
  const [missingProduct, setMissingProduct] = useState(null);

  const write = useWrite(
    (barcode, { idempotencyKey }) => scanBarcode(barcode, { language, idempotencyKey }),
    {
      onSuccess(scan) {
        cacheScan(scan);
        if (navigation.isFocused()) navigation.navigate('ScanResult', { scanId: scan.id });
      },
      onError({ code, details }, barcode) {
        if (code === 'scan_limit_reached') onLimitReached();
        if (code === 'product_not_found' || code === 'ingredients_missing') {
          setMissingProduct({
            barcode,
            digits: normalizeBarcode(barcode),
            name: details?.productName,
          });
        }
      },
    },
  );

  function reset() {
    setMissingProduct(null);
    if (!write.isPending) write.reset();
  }

  return { ...write, missingProduct, reset };
}

import { useTranslation } from 'react-i18next';
import { deleteAllScans, deleteScan } from '../../api/scans.js';
import { useConfirmation } from '../../components/DialogProvider.js';
import { useWrite } from '../../hooks/useWrite.js';

/** Returns functions that delete one scan or the whole history, after asking. */
export function useScanDeletion({ onDeleted } = {}) {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const write = useWrite(({ scanId }) => (scanId ? deleteScan(scanId) : deleteAllScans()), {
    successMessage: t('scanner.history.deleted'),
    showsErrorToast: true,
    onSuccess: onDeleted,
  });

  async function confirmDeletion(title, input) {
    const isConfirmed = await askConfirmation({
      title,
      message: t('scanner.history.deleteMessage'),
      confirmLabel: t('action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) write.submit(input);
  }

  return {
    deleteOneScan: (scanId) => confirmDeletion(t('scanner.history.deleteTitle'), { scanId }),
    deleteHistory: () => confirmDeletion(t('scanner.history.deleteAllTitle'), {}),
  };
}

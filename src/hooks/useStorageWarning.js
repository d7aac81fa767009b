import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider.js';
import { useStorageStatusStore } from '../stores/createStore.js';

/** Tells the user when the phone starts to refuse writes, as it does when its storage is full. */
export function useStorageWarning() {
  const { t } = useTranslation();
  const showToast = useToast();
  const hasUnsavedStores = useStorageStatusStore((state) => state.unsavedNames.length > 0);
  const showWarning = useEffectEvent(() => showToast(t('state.storageFailed'), { isError: true }));
  useEffect(() => {
    if (hasUnsavedStores) showWarning();
  }, [hasUnsavedStores]);
}

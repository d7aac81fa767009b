import { useTranslation } from 'react-i18next';
import { useToast } from '../components/ToastProvider.js';
import { useServices } from './useServices.js';

/** Returns a function that hands a URL to another app, and tells the user when none takes it. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();
  return async function openUrl(url) {
    if (!(await system.openUrl(url))) showToast(t('placeDetail.cannotOpen'), { isError: true });
  };
}

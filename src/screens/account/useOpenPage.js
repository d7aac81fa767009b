import { useTranslation } from 'react-i18next';
import { getServerUrl } from '../../api/client.js';
import { useToast } from '../../components/ToastProvider.js';
import { useServices } from '../../hooks/useServices.js';

/** `openPage(path)` opens one of the server's web pages in the app's language. */
export function useOpenPage() {
  const { t, i18n } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();

  async function openUrl(url) {
    if (!(await system.openUrl(url))) showToast(t('about.noBrowser'), { isError: true });
  }

  return { openUrl, openPage: (path) => openUrl(getServerUrl(`${path}?lang=${i18n.language}`)) };
}

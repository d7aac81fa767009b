import { useTranslation } from 'react-i18next';
import { getServerUrl } from '../../api/client.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';

/** Returns `openPage(path)`, which opens one of the server's web pages in the app's language. */
export function useOpenPage() {
  const { i18n } = useTranslation();
  const openUrl = useOpenUrl();
  return (path) => openUrl(getServerUrl(`${path}?lang=${i18n.language}`));
}

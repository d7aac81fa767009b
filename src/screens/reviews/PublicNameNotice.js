import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useSessionStore } from '../../stores/sessionStore.js';

/** Says that a `kind` of content, 'review' or 'photo', is public under the display name. */
export default function PublicNameNotice({ kind }) {
  const { t } = useTranslation();
  // Unlike useMember, this keeps its value while the session is expired.
  const name = useSessionStore((state) => state.user?.displayName);
  return name ? <Banner icon="earth" message={t(`${kind}.publicNotice`, { name })} /> : null;
}

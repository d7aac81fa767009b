import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner.js';
import { useSessionStore } from '../../stores/sessionStore.js';

/** Says that a `kind` of content, 'review' or 'photo', is public under the display name. */
export default function PublicNameNotice({ kind }) {
  const { t } = useTranslation();
  // Unlike useMember, this keeps its value while the session is expired.
  const name = useSessionStore((state) => state.user?.displayName);
  if (!name) return null;
  const message =
    kind === 'review' ? t('review.publicNotice', { name }) : t('photo.publicNotice', { name });
  return <Banner icon="earth" message={message} />;
}

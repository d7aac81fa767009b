import { useTranslation } from 'react-i18next';
import ListCard from '../../components/ListCard.js';
import LinkRow from './LinkRow.js';
import { useOpenPage } from './useOpenPage.js';

/** Links to the privacy notice and the terms. Children are further rows. */
export default function LegalLinks({ children }) {
  const { t } = useTranslation();
  const openPage = useOpenPage();
  return (
    <ListCard>
      <LinkRow
        icon="shield-lock-outline"
        title={t('about.privacy')}
        onPress={() => openPage('/privacy')}
      />
      <LinkRow
        icon="file-document-outline"
        title={t('about.terms')}
        onPress={() => openPage('/terms')}
      />
      {children}
    </ListCard>
  );
}

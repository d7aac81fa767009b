import { useTranslation } from 'react-i18next';
import ListCard from '../../components/ListCard.js';
import ListRow from '../../components/ListRow.js';
import Section from '../../components/Section.js';
import { useOpenUrl } from '../../hooks/useOpenUrl.js';
import { isolateLeftToRight, joinDetails } from '../../utils/format.js';
import { formatFullAddress, getPhoneUrl } from '../../utils/placeLinks.js';

export default function ContactSection({ place }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { address, phone, website, languages } = place;
  return (
    <Section title={t('placeDetail.contact')}>
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          title={formatFullAddress(place) || t(`country.${place.country}`, place.country)}
          subtitle={address ? null : t('placeDetail.noAddress')}
        />
        {phone && (
          <ListRow
            icon="phone-outline"
            title={isolateLeftToRight(phone)}
            onPress={() => openUrl(getPhoneUrl(phone))}
          />
        )}
        {website && (
          <ListRow
            role="link"
            icon="web"
            title={website.replace(/^https?:\/\/(www\.)?|[/?#].*$/gi, '')}
            onPress={() => openUrl(website)}
          />
        )}
        {languages.length > 0 && (
          <ListRow
            icon="translate"
            title={joinDetails(languages.map((language) => t(`language.${language}`, language)))}
            subtitle={t('placeDetail.languages')}
          />
        )}
      </ListCard>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Banner from '../../components/Banner.js';
import Chip from '../../components/Chip.js';
import Row from '../../components/Row.js';
import Section from '../../components/Section.js';
import { useFormat } from '../../hooks/useFormat.js';
import { FACILITY_ICONS } from '../../utils/theme.js';
import MosqueTimesSection from '../mosqueTimes/MosqueTimesSection.js';
import PhotosSection from '../reviews/PhotosSection.js';
import ReviewsSection from '../reviews/ReviewsSection.js';
import ContactSection from './ContactSection.js';
import HalalCard from './HalalCard.js';
import HoursCard from './HoursCard.js';
import MenuSection from './MenuSection.js';
import PlaceActions from './PlaceActions.js';

export default function PlaceSections({ place }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isActive = place.status === 'active';
  return (
    <>
      {place.status === 'closed' && (
        <Banner tone="danger" icon="store-off-outline" title={t('hours.permanentlyClosed')} />
      )}
      {place.status === 'hidden' && (
        <Banner tone="warning" icon="eye-off-outline" title={t('placeDetail.hidden')} />
      )}
      <PlaceActions place={place} />
      {place.announcements.map(({ id, title, body }) => (
        <Banner key={id} icon="bullhorn-outline" title={title} message={body} isMemberText />
      ))}
      {place.offers.map(({ id, title, validTo }) => (
        <Banner
          key={id}
          tone="success"
          icon="tag-outline"
          isMemberText
          title={title}
          message={t('placeDetail.offerUntil', { date: formatDate(validTo, 'dayMonth') })}
        />
      ))}
      {place.category === 'mosque' && isActive && <MosqueTimesSection place={place} />}
      {place.halalStatus && <HalalCard place={place} />}
      {!place.halalStatus && place.halalListing && (
        <Banner message={t(`placeDetail.listing.${place.halalListing}`)} />
      )}
      {isActive && <HoursCard place={place} />}
      {place.menu.length > 0 && <MenuSection menu={place.menu} />}
      {place.facilities.length > 0 && (
        <Section title={t('placeDetail.facilities')}>
          <Row isWrapping>
            {place.facilities.map((facility) => (
              <Chip
                key={facility}
                icon={FACILITY_ICONS[facility]}
                label={t(`facility.${facility}`)}
              />
            ))}
          </Row>
        </Section>
      )}
      <ContactSection place={place} />
      <PhotosSection place={place} />
      <ReviewsSection place={place} />
      {place.source === 'openstreetmap' && (
        <AppText variant="badge" weight="regular" color="textSecondary" isCentered>
          {t('placeDetail.osmCredit')}
        </AppText>
      )}
    </>
  );
}

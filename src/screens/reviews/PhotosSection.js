import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import ErrorBanner from '../../components/ErrorBanner.js';
import Section from '../../components/Section.js';
import SkeletonList from '../../components/SkeletonList.js';
import { requireSignIn } from '../../navigation/signInFlow.js';
import { useIsOffline } from '../../stores/connectionStore.js';
import PhotoRow from './PhotoRow.js';
import SectionNote from './SectionNote.js';
import { PHOTO_COLUMN_COUNT, usePhotoTileSize } from './usePhotoTileSize.js';
import { usePlacePhotos } from './useReviewQueries.js';

export default function PhotosSection({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const tileSize = usePhotoTileSize();
  const { items, error, refetch } = usePlacePhotos(place.id);
  const params = { placeId: place.id };
  if (!items && isOffline) return null;

  function renderContent() {
    if (!items) {
      return error ? (
        <ErrorBanner error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={1} />
      );
    }
    if (items.length === 0) {
      return (
        <SectionNote
          icon="image-outline"
          title={t('photo.emptyTitle')}
          message={t('photo.emptyMessage')}
        />
      );
    }
    return <PhotoRow photos={items} size={tileSize} visibleCount={PHOTO_COLUMN_COUNT} />;
  }

  return (
    <Section
      title={t('photo.title')}
      action={{
        label: t('photo.add'),
        onPress: () => requireSignIn(() => navigation.navigate('AddPhotos', params)),
      }}
    >
      {renderContent()}
      {items?.length > PHOTO_COLUMN_COUNT && (
        <Button
          variant="secondary"
          label={t('photo.seeAll')}
          onPress={() => navigation.navigate('PlacePhotos', params)}
        />
      )}
    </Section>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import PagedList from '../../components/PagedList.js';
import Screen from '../../components/Screen.js';
import { requireSignIn } from '../../navigation/signInFlow.js';
import { SPACING } from '../../utils/theme.js';
import PlaceTitleHeader from '../place/PlaceTitleHeader.js';
import PhotoThumbnail from './PhotoThumbnail.js';
import PlacePhotoViewer from './PlacePhotoViewer.js';
import { PHOTO_COLUMN_COUNT, usePhotoTileSize } from './usePhotoTileSize.js';
import { usePlacePhotos } from './useReviewQueries.js';

export default function PlacePhotosScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { placeId } = route.params;
  const query = usePlacePhotos(placeId);
  const tileSize = usePhotoTileSize();
  const [openIndex, setOpenIndex] = useState(null);
  const openForm = () => requireSignIn(() => navigation.navigate('AddPhotos', { placeId }));

  return (
    <Screen
      isScrollable={false}
      header={
        <PlaceTitleHeader
          placeId={placeId}
          title={t('photo.title')}
          actions={
            <IconButton
              icon="camera-plus-outline"
              variant="header"
              label={t('photo.add')}
              onPress={openForm}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        numColumns={PHOTO_COLUMN_COUNT}
        columnWrapperStyle={styles.row}
        renderItem={({ item, index }) => (
          <PhotoThumbnail photo={item} size={tileSize} onPress={() => setOpenIndex(index)} />
        )}
        emptyState={
          <EmptyState
            icon="image-outline"
            title={t('photo.emptyTitle')}
            message={t('photo.emptyMessage')}
            action={{ label: t('photo.add'), onPress: openForm }}
          />
        }
      />
      <PlacePhotoViewer
        photos={query.items ?? []}
        openIndex={openIndex}
        onClose={() => setOpenIndex(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
});

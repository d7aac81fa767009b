import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setFavourite } from '../../api/contributions.js';
import IconButton from '../../components/IconButton.js';
import { FAVOURITES_QUERY_KEY } from '../../hooks/useFavouriteSync.js';
import { useServices } from '../../hooks/useServices.js';
import { useWrite } from '../../hooks/useWrite.js';
import { saveFavourite, useFavouritesStore } from '../../stores/favouritesStore.js';

export default function FavouriteButton({ place }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const isSaved = useFavouritesStore((state) => state.places.some(({ id }) => id === place.id));
  const [pendingValue, setPendingValue] = useState(null);
  const isFavourite = pendingValue ?? isSaved;

  async function sendFavourite(newValue) {
    setPendingValue(newValue);
    haptics.tick();
    try {
      await setFavourite(place.id, newValue);
      // A list that was requested before this write would undo it.
      await queryClient.cancelQueries({ queryKey: FAVOURITES_QUERY_KEY });
      saveFavourite(place, newValue);
    } finally {
      setPendingValue(null);
    }
  }

  const write = useWrite(sendFavourite, { showsErrorToast: true });
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      variant="header"
      label={isFavourite ? t('favourite.remove') : t('favourite.add')}
      onPress={() => !write.isPending && write.submit(!isFavourite)}
    />
  );
}

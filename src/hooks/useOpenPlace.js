import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable handler that opens Place detail, whose header shows before the rest loads. */
export function useOpenPlace() {
  const navigation = useNavigation();
  return useCallback(
    ({ id, name, nameAr, category }) =>
      navigation.navigate('PlaceDetail', { placeId: id, preview: { name, nameAr, category } }),
    [navigation],
  );
}

import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from '@react-navigation/native';
import { useForeground } from '../../hooks/useForeground.js';
import { useServices } from '../../hooks/useServices.js';

/** `status` is that of the camera adapter, 'unavailable' if it fails, or undefined at first. */
export function useCameraPermission() {
  const { camera } = useServices();
  // The permission can change in the settings, and in the image picker on another screen.
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermissionStatus(),
    subscribed: useIsFocused(),
    staleTime: 0,
  });
  useForeground(() => refetch());

  return {
    status: isError ? 'unavailable' : data,
    requestPermission: () =>
      camera.requestPermission().then(
        () => refetch(),
        () => refetch(),
      ),
  };
}

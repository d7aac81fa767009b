import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone, and on any phone whose font size leaves as little room for text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

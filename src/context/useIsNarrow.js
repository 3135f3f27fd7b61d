import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 370;

/** True on a small phone, or when the system's font scale leaves as little room. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

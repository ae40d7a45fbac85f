import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 700;

/** True when a short screen or large text leaves a card no room for decoration. */
export function useIsCompactCard(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_WINDOW_HEIGHT;
}

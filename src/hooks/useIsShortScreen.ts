import { useWindowDimensions } from 'react-native';

const MIN_FULL_HEIGHT = 700;

/** True on a small phone, and on any phone once the text is large. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_FULL_HEIGHT;
}

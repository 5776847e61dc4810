import { useWindowDimensions } from 'react-native';

/** Material's breakpoint for a compact height. */
const MIN_REGULAR_HEIGHT = 480;

/** True for a phone in landscape, where fixed bars must leave room for the content. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT && width > height;
}

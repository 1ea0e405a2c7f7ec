import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 750;

/** True on a phone where a full-size header would push a screen's buttons out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

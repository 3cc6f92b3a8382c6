import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Whether the phone's text is so large that a row must drop its decoration, or become a column, to fit whole words. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

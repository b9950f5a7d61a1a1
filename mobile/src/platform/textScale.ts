import { useWindowDimensions } from 'react-native';

/** The part of the user's text size that the app must apply by itself. */
export const UNAPPLIED_TEXT_SCALE: number = 1;

/** The user's text size, where 1 is the default. For choosing a layout. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

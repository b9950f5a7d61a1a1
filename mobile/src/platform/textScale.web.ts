// react-native-web sizes text in pixels, which ignore the browser's setting.
const DEFAULT_FONT_SIZE = 16;

export const UNAPPLIED_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  DEFAULT_FONT_SIZE;

export function useTextScale(): number {
  return UNAPPLIED_TEXT_SCALE;
}

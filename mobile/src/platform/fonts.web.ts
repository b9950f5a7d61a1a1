import regular from '../../assets/fonts/IBMPlexSansArabic-Regular.ttf';
import semiBold from '../../assets/fonts/IBMPlexSansArabic-SemiBold.ttf';
import type { FontName } from './fonts';

const FILES: Record<FontName, string> = {
  'IBMPlexSansArabic-Regular': regular,
  'IBMPlexSansArabic-SemiBold': semiBold,
};

/** Prices show in the system's font until the file arrives. */
export function fontFamilyOf(name: FontName): string {
  document.fonts.add(
    new FontFace(name, `url("${FILES[name]}")`, { display: 'swap' }),
  );
  return `${name}, sans-serif`;
}

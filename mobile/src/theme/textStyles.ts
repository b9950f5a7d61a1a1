import { fontFamilyOf } from '../platform/fonts';
import { UNAPPLIED_TEXT_SCALE } from '../platform/textScale';

export const fonts = {
  regular: fontFamilyOf('IBMPlexSansArabic-Regular'),
  strong: fontFamilyOf('IBMPlexSansArabic-SemiBold'),
};

function sized(size: number, fontFamily: string) {
  const fontSize = size * UNAPPLIED_TEXT_SCALE;
  // Anything tighter clips a hamza above or a dot below.
  return { fontFamily, fontSize, lineHeight: Math.round(fontSize * 1.5) };
}

export const textStyles = {
  title: sized(22, fonts.strong),
  figure: sized(18, fonts.strong),
  section: sized(16, fonts.strong),
  price: sized(15, fonts.strong),
  body: sized(14, fonts.regular),
  caption: sized(12, fonts.regular),
};

export type TextVariant = keyof typeof textStyles;

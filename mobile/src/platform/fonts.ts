export type FontName =
  'IBMPlexSansArabic-Regular' | 'IBMPlexSansArabic-SemiBold';

/** The phone projects link each file of assets/fonts under its own name. */
export function fontFamilyOf(name: FontName): string {
  return name;
}

import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { fonts, palette, textStyles, type TextVariant } from '../../theme';

// Past this, a price no longer fits across a small phone.
export const MAX_TEXT_SCALE = 2;

type TextTone = keyof typeof tones;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  strong?: boolean;
  centered?: boolean;
}

export default function AppText({
  variant = 'body',
  tone = 'text',
  strong,
  centered,
  style,
  ...rest
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...rest}
      style={[
        styles.arabic,
        variants[variant],
        tones[tone],
        strong && styles.strong,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const variants = StyleSheet.create(textStyles);

const tones = StyleSheet.create({
  text: { color: palette.text },
  secondary: { color: palette.secondary },
  gold: { color: palette.gold },
  onGold: { color: palette.onGold },
  up: { color: palette.up },
  down: { color: palette.down },
  warning: { color: palette.warning },
});

const styles = StyleSheet.create({
  arabic: {
    writingDirection: 'rtl',
    // Phones read "left" as the start; the browser starts there by itself.
    ...(Platform.OS !== 'web' && { textAlign: 'left' }),
  },
  strong: { fontFamily: fonts.strong },
  centered: { textAlign: 'center' },
});

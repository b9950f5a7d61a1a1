import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { fonts, palette } from '../../theme';

export const BADGE_SIZE = 30;

interface Props {
  /** Up to four characters. The row's name says it in full. */
  text?: string;
  gold?: boolean;
  /** An icon, or an image that covers the text. */
  children?: ReactNode;
}

export default function Badge({ text, gold, children }: Props) {
  return (
    <View aria-hidden style={[styles.badge, gold && styles.gold]}>
      {text ? (
        <Text
          allowFontScaling={false}
          style={[
            styles.text,
            text.length > 3 && styles.long,
            gold && styles.goldText,
          ]}
        >
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.line,
  },
  gold: { backgroundColor: palette.goldTint },
  text: { fontFamily: fonts.strong, fontSize: 11, color: palette.text },
  long: { fontSize: 9 },
  goldText: { color: palette.gold },
});

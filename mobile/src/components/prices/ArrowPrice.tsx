import { directionOf, type Side, type SidePrice } from '@rates/contract';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { palette, radius, space } from '../../theme';
import { moveText, priceText } from '../../utils/priceText';
import AppText from '../common/AppText';
import { usePriceFlash } from './usePriceFlash';

// Glyphs of the bundled font: they grow with the text and cost no drawing.
const ARROWS = { up: '↑', down: '↓' };

interface Props {
  /** Whose price it is, such as "cib USD". */
  subject: string;
  side: Side;
  value: SidePrice;
  variant?: 'price' | 'figure';
  /** Shown above the price, where no column heading names the side. */
  heading?: string;
  /** Adds a line with the size of the last move. */
  showMove?: boolean;
  best?: boolean;
  /** Greys the price and its arrow. */
  stale?: boolean;
  /** Pounds for the user's amount, shown in place of the price. */
  total?: string;
  style?: StyleProp<ViewStyle>;
}

/** The one way in which a price appears: with its last change's direction. */
export default function ArrowPrice({
  subject,
  side,
  value,
  variant = 'price',
  heading,
  showMove,
  best,
  stale,
  total,
  style,
}: Props) {
  const flash = usePriceFlash(subject, value);
  const direction = directionOf(value);
  const move = value.price - (value.previous ?? value.price);
  const price = priceText(value.price);
  const moveTone = stale || direction === 'flat' ? 'secondary' : direction;
  const priceTone = stale ? 'secondary' : best ? 'gold' : 'text';
  const spoken = [
    `${t(`prices.side.${side}`)} ${price}`,
    direction !== 'flat' &&
      t(`prices.moved.${direction}`, { move: priceText(Math.abs(move)) }),
    best && t('prices.best'),
    total && t('prices.total', { total }),
  ];
  // Beside a total, a move per unit would mislead; the rate says more.
  const note = total ? price : showMove && move !== 0 && moveText(move);

  return (
    <View
      role="img"
      aria-label={spoken.filter(Boolean).join('، ')}
      testID={`price-${side}`}
      style={[styles.cell, flash !== 'flat' && styles[flash], style]}
    >
      {heading ? (
        <AppText variant="caption" tone="secondary">
          {heading}
        </AppText>
      ) : null}
      <View style={styles.line}>
        <AppText variant={variant} tone={priceTone} style={styles.figure}>
          {total ?? price}
        </AppText>
        {direction !== 'flat' && (
          <AppText variant="price" tone={moveTone}>
            {ARROWS[direction]}
          </AppText>
        )}
      </View>
      {(best || note) && (
        <View style={styles.line}>
          {best && (
            <AppText variant="caption" tone="gold" strong>
              {t('prices.best')}
            </AppText>
          )}
          {note && (
            <AppText variant="caption" tone={total ? 'secondary' : moveTone}>
              {note}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.xs, borderRadius: radius.sm },
  up: { backgroundColor: palette.upTint },
  down: { backgroundColor: palette.downTint },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 3,
  },
  figure: { maxWidth: '100%' },
});

import { directionOf, type Side, type SidePrice } from '@rates/contract';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
// Read directly: a list draws dozens of prices, and `t` took a tenth of that.
import { prices as words } from '../../i18n/ar/prices';
import { palette, radius, space } from '../../theme';
import { moveText, priceText } from '../../utils/priceText';
import AppText from '../common/AppText';
import { usePriceFlash } from './usePriceFlash';

// Glyphs of the bundled font: they grow with the text and cost no drawing.
const ARROWS = { up: ' ↑', down: ' ↓' };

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
    `${words.side[side]} ${price}`,
    direction !== 'flat' &&
      `${words.moved[direction]} ${priceText(Math.abs(move))}`,
    best && words.best,
    total && `${words.totalInPounds} ${total}`,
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
      <AppText variant={variant} tone={priceTone}>
        {total ?? price}
        {direction !== 'flat' && (
          <AppText variant={variant} tone={moveTone}>
            {ARROWS[direction]}
          </AppText>
        )}
      </AppText>
      {(best || note) && (
        <AppText variant="caption" tone={total ? 'secondary' : moveTone}>
          {best && (
            <AppText variant="caption" tone="gold" strong>
              {`${words.best} `}
            </AppText>
          )}
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: space.xs, borderRadius: radius.sm },
  up: { backgroundColor: palette.upTint },
  down: { backgroundColor: palette.downTint },
});

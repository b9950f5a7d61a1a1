import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../platform/textScale';
import { GUTTER, PAGE_MAX_WIDTH, space } from '../../theme';
import { MAX_TEXT_SCALE } from '../common/AppText';
import { BADGE_SIZE } from '../common/Badge';

export interface QuoteLayout {
  /** Prices beside the name, side by side below it, or one to a line. */
  mode: 'columns' | 'stacked' | 'lines';
  columnWidth: number;
}

// Widths in the price font at the default text size.
const DIGIT = 9;
const SEPARATOR = 5;
const ARROW = 18;
const NARROWEST_NAME = 84;
const NARROWEST_COLUMN = 94;

const CARD_EDGES = 2 * (GUTTER + space.md + 1);

/** The densest layout in which `widestText`, a price, is never cut. */
export function useQuoteLayout(widestText = '000.0000'): QuoteLayout {
  const room =
    Math.min(useWindowDimensions().width, PAGE_MAX_WIDTH) - CARD_EDGES;
  const scale = Math.min(useTextScale(), MAX_TEXT_SCALE);
  const digits = widestText.replace(/\D/g, '').length;
  const text = digits * DIGIT + (widestText.length - digits) * SEPARATOR;
  const columnWidth = Math.ceil(
    Math.max(NARROWEST_COLUMN, text + ARROW + space.sm) * scale,
  );
  const besidePrices = room - 2 * columnWidth;
  const fitsName =
    besidePrices >= BADGE_SIZE + space.sm + NARROWEST_NAME * scale;
  const mode = fitsName ? 'columns' : besidePrices >= 0 ? 'stacked' : 'lines';
  return useMemo(() => ({ mode, columnWidth }), [mode, columnWidth]);
}

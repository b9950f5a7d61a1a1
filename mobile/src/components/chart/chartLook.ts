import type { Side } from '@rates/contract';
import { palette } from '../../theme';

export const PLOT_HEIGHT = 220;

export const LINE_COLORS: Record<Side, string> = {
  buy: palette.gold,
  sell: palette.text,
};

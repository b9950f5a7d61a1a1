export const GOLD_ITEMS = ['k24', 'k21', 'k18', 'pound', 'ounce'] as const;
export type GoldItem = (typeof GOLD_ITEMS)[number];

/** Grams of pure gold in each item. The pound is 8 g of 21 karat. */
export const FINE_GRAMS: Record<GoldItem, number> = {
  k24: 1,
  k21: 21 / 24,
  k18: 18 / 24,
  pound: (8 * 21) / 24,
  ounce: 31.1035,
};

/** In order of preference. */
export const GOLD_SOURCE_IDS = ['isagha', 'gold-price-today'] as const;
export type GoldSourceId = (typeof GOLD_SOURCE_IDS)[number];

export const GOLD_SOURCE_NAMES: Record<GoldSourceId, string> = {
  isagha: 'iSagha',
  'gold-price-today': 'Gold Price Today',
};

/** The prices that users see for gold, whichever source they come from. */
export const GOLD_ID = 'gold';

export function isGoldSourceId(text: string): text is GoldSourceId {
  return (GOLD_SOURCE_IDS as readonly string[]).includes(text);
}

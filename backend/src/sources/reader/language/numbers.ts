export interface Amount {
  /** 0 for a blank, and NaN for what cannot be read. */
  value: number;
  /** "1,698" is 1.698 in `value`, and 1698 here. */
  grouped?: number;
}

export const BLANK: Amount = { value: 0 };
export const UNREADABLE: Amount = { value: NaN };

const GROUPED_OR_DECIMAL = /^-?[1-9]\d{0,2},\d{3}$/;
const COMMA_GROUPS = /^-?\d{1,3}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPS = /^-?\d{1,3}(\.\d{3})+,\d+$/;

/** Reads Western digits with a point or a comma as the decimal mark. */
export function amountOf(digits: string): Amount {
  const decimal = Number(digits.replace(',', '.'));
  if (GROUPED_OR_DECIMAL.test(digits)) {
    return { value: decimal, grouped: Number(digits.replace(',', '')) };
  }
  if (Number.isNaN(decimal) && COMMA_GROUPS.test(digits)) {
    return { value: Number(digits.replaceAll(',', '')) };
  }
  if (POINT_GROUPS.test(digits)) {
    return { value: Number(digits.replaceAll('.', '').replace(',', '.')) };
  }
  return { value: decimal };
}

/** Whether this could be how many units a price is for. */
export function isUnitCount({ value }: Amount): boolean {
  return value === 1 || value === 10 || value === 100 || value === 1000;
}

/** A whole number beside a fraction may be one price that was split in two. */
export function mayBeFragment({ value }: Amount): boolean {
  return value !== 0 && Number.isInteger(value);
}

/** The price among numbers that stand together, such as "48.25 ▲0.05". */
export function priceAmong(amounts: Amount[]): Amount {
  const size = ({ value, grouped }: Amount) => Math.abs(grouped ?? value);
  const [price = BLANK, ...others] = amounts.toSorted(
    (a, b) => size(b) - size(a),
  );
  const standsOut =
    !amounts.some(mayBeFragment) &&
    others.every(other => size(other) < size(price) / 20);
  return others.length === 0 || standsOut ? price : UNREADABLE;
}

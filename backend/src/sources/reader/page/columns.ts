import { BLANK, isUnitCount, type Amount } from '../language/numbers';
import type { Heading } from './headings';
import type { Element } from './markup';

export interface Value {
  type: 'number' | 'blank' | 'aside';
  amount: Amount;
  box: Element;
  at: number;
  /** Other words stand between it and the run's first number. */
  isRemote: boolean;
}

/**
 * One value for each column, if the values can be counted out exactly. Rows
 * carry extras that have no heading: empty boxes, a time, a row number.
 */
export function fitColumns(
  columns: Heading[],
  values: Value[],
): Value[] | undefined {
  const numbers = values.filter(value => value.type === 'number');
  const cells = cellsAmong(values);
  // A whole row of blanks and then numbers: those are a nameless row's.
  if (cells.findIndex(({ type }) => type !== 'blank') >= columns.length) {
    return undefined;
  }
  const [first, ...afterFirst] = numbers;
  const isFirstACount =
    first &&
    Number.isInteger(first.amount.value) &&
    (isUnitCount(first.amount) ||
      afterFirst.every(n => !Number.isInteger(n.amount.value)));
  const withoutAsides = (list: Value[]) => list.filter(v => v.type !== 'aside');

  const exact = [
    numbers,
    values.filter(value => value.type !== 'blank'),
    cells,
    withoutAsides(cells),
    values,
    withoutAsides(values),
    isFirstACount ? afterFirst : [],
  ].find(list => list.length > 0 && list.length === columns.length);
  if (exact) {
    return exact;
  }
  // A "Change" column may hold only an arrow.
  const priced = columns.filter(column => !column.role);
  if (!first || priced.length !== numbers.length) {
    return undefined;
  }
  return columns.map(
    column => numbers[priced.indexOf(column)] ?? { ...first, amount: BLANK },
  );
}

/** Leaves out the empty boxes that are unlike those that hold numbers. */
export function cellsAmong(values: Value[]): Value[] {
  const styleOf = ({ box }: Value) => `${box.tag} ${box.attributes.class}`;
  const styles = new Set(
    values.filter(({ type }) => type === 'number').map(styleOf),
  );
  return values.filter(
    value => value.type !== 'blank' || styles.has(styleOf(value)),
  );
}

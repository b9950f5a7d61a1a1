// How the commands name a source and print what it shows.
import {
  foldText,
  isBankId,
  isGoldSourceId,
  toPounds,
  type Ticks,
} from '@rates/contract';
import type { PageReading, Reading, SourceId } from '../sources/types';

export function sourceOf(text: string): SourceId {
  const id = foldText(text);
  if (!isBankId(id) && !isGoldSourceId(id)) {
    throw new Error(
      `The source must be a bank or gold source, such as cib or isagha, not "${text}".`,
    );
  }
  return id;
}

function faultOf({ buy, sell }: Reading): string | null {
  if (buy <= 0 || sell <= 0) {
    return 'a price is blank, zero or negative';
  }
  return sell < buy
    ? `sell ${toPounds(sell)} is below buy ${toPounds(buy)}`
    : null;
}

/** A page's valid readings, and why each of the others is left out. */
export function sortOut({ readings, skipped }: PageReading) {
  const faulty = readings.flatMap(reading => {
    const reason = faultOf(reading);
    return reason === null ? [] : [{ code: reading.code, reason }];
  });
  return {
    valid: readings.filter(reading => faultOf(reading) === null),
    leftOut: [...faulty, ...skipped],
  };
}

export function rowsOf(readings: Reading[]) {
  return readings.map(({ code, buy, sell, kind }) => ({
    currencyCode: code,
    buy: toPounds(buy),
    sell: toPounds(sell),
    kind,
  }));
}

export function tableOf(readings: Reading[]): string {
  const line = (code: string, buy: string, sell: string, kind: string) =>
    `${code.padEnd(8)}${buy.padStart(12)}${sell.padStart(13)}  ${kind}`;
  const pounds = (ticks: Ticks) => toPounds(ticks).toFixed(4);
  return [
    line('Code', 'Buy (EGP)', 'Sell (EGP)', 'Kind'),
    ...readings.map(({ code, buy, sell, kind }) =>
      line(code === 'JPY' ? '100 JPY' : code, pounds(buy), pounds(sell), kind),
    ),
  ].join('\n');
}

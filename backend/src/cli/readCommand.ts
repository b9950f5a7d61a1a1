import { readFile } from 'node:fs/promises';
import {
  foldText,
  isBankId,
  isGoldSourceId,
  toPounds,
  toTicks,
  type Ticks,
} from '@rates/contract';
import { readPage } from '../sources/reader';
import type { Reading, SourceId } from '../sources/types';

interface ReadFlags {
  source?: string;
  usd?: string;
  json?: boolean;
}

/** Prints a saved page's valid readings, and on standard error the rest. */
export async function readCommand(
  file: string,
  flags: ReadFlags,
): Promise<void> {
  const options = {
    sourceId: flags.source === undefined ? undefined : sourceOf(flags.source),
    usd: flags.usd === undefined ? undefined : dollarOf(flags.usd),
  };
  const { readings, skipped } = readPage(await readFile(file), options);

  const valid = readings.filter(reading => faultOf(reading) === null);
  for (const { code, reason } of [
    ...readings.map(reading => ({ ...reading, reason: faultOf(reading) })),
    ...skipped,
  ]) {
    if (reason !== null) {
      console.error(`${code} left out: ${reason}`);
    }
  }
  if (valid.length === 0) {
    throw new Error('The page holds no valid prices.');
  }

  const rows = valid.map(({ code, buy, sell, kind }) => ({
    currencyCode: code,
    buy: toPounds(buy),
    sell: toPounds(sell),
    kind,
  }));
  console.log(flags.json ? JSON.stringify(rows) : tableOf(valid));
}

function sourceOf(text: string): SourceId {
  const id = foldText(text);
  if (!isBankId(id) && !isGoldSourceId(id)) {
    throw new Error(
      `--source must name a bank or gold source, such as cib or isagha, not "${text}".`,
    );
  }
  return id;
}

function dollarOf(text: string): Ticks {
  const pounds = Number(foldText(text).replace(/,(?=\d{1,2}$)/, '.'));
  if (!Number.isFinite(pounds) || toTicks(pounds) <= 0) {
    throw new Error(
      `--usd must be the dollar's price in pounds, such as 48.2, not "${text}".`,
    );
  }
  return toTicks(pounds);
}

function faultOf({ buy, sell }: Reading): string | null {
  if (buy <= 0 || sell <= 0) {
    return 'a price is blank, zero or negative';
  }
  return sell < buy
    ? `sell ${toPounds(sell)} is below buy ${toPounds(buy)}`
    : null;
}

function tableOf(readings: Reading[]): string {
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

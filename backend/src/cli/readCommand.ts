import { readFile } from 'node:fs/promises';
import { foldText, toTicks, type Ticks } from '@rates/contract';
import { readPage } from '../sources/reader';
import { amountOf } from '../sources/reader/language/numbers';
import { rowsOf, sortOut, sourceOf, tableOf } from './readingReport';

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
  const { valid, leftOut } = sortOut(readPage(await readFile(file), options));
  for (const { code, reason } of leftOut) {
    console.error(`${code} left out: ${reason}`);
  }
  if (valid.length === 0) {
    throw new Error('The page holds no valid prices.');
  }
  console.log(flags.json ? JSON.stringify(rowsOf(valid)) : tableOf(valid));
}

function dollarOf(text: string): Ticks {
  const ticks = toTicks(amountOf(foldText(text)).value);
  if (!Number.isFinite(ticks) || ticks <= 0) {
    throw new Error(
      `--usd must be the dollar's price in pounds, such as 48.2, not "${text}".`,
    );
  }
  return ticks;
}

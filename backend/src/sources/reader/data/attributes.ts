// Finds the data that a page holds out of sight.
import type { PriceList } from '../figures';
import { kindInNames } from '../page/captions';
import { hasAttributes, ownText, textIn, type Element } from '../page/markup';
import { mayHoldPrices, readData, type DataReader } from './fields';

function hasPriceAttribute({ attributes }: Element): boolean {
  for (const key in attributes) {
    const text = attributes[key] ?? '';
    if (mayHoldPrices(/^\s*[[{]/.test(text) ? text : key)) {
      return true;
    }
  }
  return false;
}

/** Prices in scripts, and in attributes such as a converter's `data-buy`. */
export function dataIn(
  elements: Element[],
  reader: DataReader,
  readScript: (script: string) => PriceList[],
): PriceList[] {
  const lists: PriceList[] = [];
  const records: object[] = [];
  for (const element of elements) {
    if (element.tag === 'script' && mayHoldPrices(ownText(element))) {
      readScript(ownText(element)).forEach(list => lists.push(list));
    }
    if (!hasAttributes(element)) {
      continue;
    }
    const { id, value } = element.attributes;
    if (id && mayHoldPrices(id)) {
      // As in `ctl00_lblUSDBuy`, of which the last parts are the field's name.
      records.push({
        kind: kindInNames(element),
        [id
          .replace(/^ctl\d+_/, '')
          .split(/[_-]/)
          .slice(-2)
          .join(' ')]: value ?? ownText(element),
      });
    }
    if (hasPriceAttribute(element)) {
      const fields = Object.entries(element.attributes);
      records.push({
        ...Object.fromEntries(fields.filter(([key]) => key !== 'class')),
        kind: kindInNames(element.parent ?? element),
        text: ownText(element).trim() || textIn(element),
      });
    }
  }
  return [...lists, ...readData(records, '', reader)];
}

// Tells JSON, XML and HTML apart, and gathers the price lists of each and of
// the documents inside it.
import type { Side } from '@rates/contract';
import { SourceError } from '../sourceError';
import { mayHoldPrices, readData, type DataReader } from './data/fields';
import { literalsIn, parseLiteral } from './data/literals';
import { dataOf } from './data/xml';
import type { PriceList } from './figures';
import { layOut } from './page/layout';
import { listsOf } from './page/lists';
import { ownText, parseMarkup, type Element } from './page/markup';
import { readSequence } from './page/sequence';
import type { Sheet } from './page/sheet';
import { readTables } from './page/tables';

export interface Document {
  lists: PriceList[];
  /** Only HTML has these. */
  page?: { sheet: Sheet; elements: Element[] };
}

type FieldSides = Record<string, Side> | undefined;

const HTML_TAG =
  /<(?:html|body|div|td|li|p|span|script|h\d|option|pre|marquee)[\s>]/i;
const DEEPEST_EMBEDDING = 3;

export function readDocument(text: string, fieldSides: FieldSides): Document {
  return readEmbedded(text.trim(), '', fieldSides, 0);
}

function readEmbedded(
  text: string,
  name: string,
  fieldSides: FieldSides,
  depth: number,
): Document {
  const reader: DataReader = {
    fieldSides,
    readText: (inner, innerName) =>
      depth < DEEPEST_EMBEDDING
        ? readEmbedded(
            inner.trim(),
            innerName,
            fieldSides,
            depth + 1,
          ).lists.map(list => ({ ...list, minor: true }))
        : [],
  };
  const readScript = (script: string) =>
    literalsIn(script).flatMap(literal =>
      readData(literal.value, literal.name || name, reader),
    );

  if (depth === 0 && /^[[{]/.test(text)) {
    return { lists: readData(parseFeed(text), '', reader) };
  }
  const tagAt = text.search(/<[a-z?!]/i);
  const bracketAt = text.search(/[[{]/);
  const isWholePage = depth === 0 && /<body[\s>]/i.test(text);
  if (bracketAt >= 0 && (tagAt < 0 || bracketAt < tagAt) && !isWholePage) {
    return { lists: readScript(text) };
  }
  if (tagAt === 0 && !HTML_TAG.test(text.replace(/<!\[CDATA\[[^]*/, ''))) {
    const [root] = parseMarkup(text, true);
    return { lists: readData(dataOf(root), name, reader) };
  }

  const elements = parseMarkup(text, false);
  const inData = dataIn(elements, reader, readScript);
  const sheet: Sheet = {
    pieces: layOut(elements[0]),
    figures: [],
    settled: new Set(),
    headings: new Set(),
    columnKinds: new Map(),
  };
  readTables(sheet, elements);
  readSequence(sheet);
  return { lists: [...listsOf(sheet), ...inData], page: { sheet, elements } };
}

function parseFeed(text: string): unknown {
  const data = parseLiteral(text);
  if (data === undefined) {
    throw new SourceError('unreadable', 'The JSON is damaged or cut short.');
  }
  return data;
}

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
function dataIn(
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
    const { id = '', value } = element.attributes;
    if (mayHoldPrices(id)) {
      // As in `ctl00_lblUSDBuy`, of which the last parts are the field's name.
      records.push({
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
        text: ownText(element),
      });
    }
  }
  return [...lists, ...readData(records, '', reader)];
}

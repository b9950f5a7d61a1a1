// Tells JSON, XML and HTML apart, and gathers the price lists of each and of
// the documents inside it.
import type { Side } from '@rates/contract';
import { SourceError } from '../sourceError';
import { dataIn } from './data/attributes';
import { readData, type DataReader } from './data/fields';
import { literalsIn, parseLiteral } from './data/literals';
import { dataOf } from './data/xml';
import type { PriceList } from './figures';
import { isNumber } from './language/tokens';
import { layOut } from './page/layout';
import { listsOf } from './page/lists';
import type { Element } from './page/markup';
import { disarmMenus } from './page/menus';
import { nameByMarkup } from './page/nameless';
import { withNoticedKind } from './page/notices';
import { parseMarkup } from './page/parse';
import { counterOf } from './page/pieces';
import { readSequence } from './page/sequence';
import type { Sheet } from './page/sheet';
import { readTables } from './page/tables';
import { panesOf } from './page/tabs';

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
  const pieces = layOut(elements[0]);
  const sheet: Sheet = {
    pieces,
    numbersIn: counterOf(pieces, isNumber),
    panes: panesOf(pieces, elements),
    figures: [],
    settled: new Set(),
    headings: new Set(),
    columnKinds: new Map(),
  };
  disarmMenus(sheet);
  nameByMarkup(sheet, elements);
  readTables(sheet, elements);
  readSequence(sheet);
  const shown = withNoticedKind(listsOf(sheet), pieces, elements);
  return { lists: [...shown, ...inData], page: { sheet, elements } };
}

function parseFeed(text: string): unknown {
  const data = parseLiteral(text);
  if (data === undefined) {
    throw new SourceError('unreadable', 'The JSON is damaged or cut short.');
  }
  return data;
}

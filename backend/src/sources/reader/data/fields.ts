// Reads JSON, XML and attributes: a field's name and those round it label it.
import type { Side } from '@rates/contract';
import type { Figure, PriceList } from '../figures';
import { keepCompiled } from '../keepCompiled';
import { labelOfName, type Label } from '../language/labels';
import { BLANK, UNREADABLE, type Amount } from '../language/numbers';
import { tokensOf } from '../language/tokens';
import { checkLimit } from '../limits';
import { described, isFields, under, unwrapped, type Context } from './context';

export interface DataReader {
  /** Fields whose names say nothing, and the side that each is known to be. */
  fieldSides?: Record<string, Side> | undefined;
  /** Reads a page or more data that is held in a string. */
  readText(text: string, name: string): PriceList[];
}

const LONGEST_KEY = 60;
// Nearly every script has a "task", a "mask" or a "basket".
const MENTIONS_A_SIDE =
  /buy|sell|bid|ask(?<!\b[mt]ask)(?!et)|purchas|شراء|بيع|\\u0634\\u0631/i;

export function mayHoldPrices(text: string): boolean {
  return MENTIONS_A_SIDE.test(text);
}

export function readData(
  data: unknown,
  name: string,
  reader: DataReader,
): PriceList[] {
  const walk = new DataWalk(reader);
  walk.visit(name, data, () => walk.outermost, 0);
  return walk.lists.filter(list => list.figures.length > 0);
}

class DataWalk {
  readonly lists: PriceList[] = [];
  readonly outermost: Context = { figures: this.startList() };
  private readonly keyLabels = new Map<string, Label>();
  private found = 0;

  constructor(private readonly reader: DataReader) {}

  visit(key: string, value: unknown, outer: () => Context, depth: number) {
    checkLimit.nesting(depth);
    const label = this.labelOfKey(key);
    if (label.role) {
      return;
    }
    // Most data holds no prices, so nothing is worked out until one is found.
    const context = once(() => this.contextOf(value, under(outer(), label)));
    if (Array.isArray(value)) {
      for (const item of rowsAsObjects(value)) {
        this.visit('', item, context, depth + 1);
      }
    } else if (isFields(value)) {
      for (const [field, item] of Object.entries(value)) {
        this.visit(field, unwrapped(item), context, depth + 1);
      }
    } else if (typeof value === 'string' && /[<{]/.test(value)) {
      if (mayHoldPrices(value)) {
        this.reader.readText(value, key).forEach(list => this.lists.push(list));
      }
    } else if (isPriceField(key, label)) {
      const amount = amountOfField(value);
      const { subject, side, kind, figures } = amount
        ? context()
        : this.outermost;
      if (amount && subject && side) {
        figures.push({ subject, side, kind, amount });
        checkLimit.figures(++this.found);
      }
    }
  }

  private contextOf(value: unknown, named: Context): Context {
    if (Array.isArray(value)) {
      return named.subject ? named : { ...named, figures: this.startList() };
    }
    return isFields(value)
      ? described(named, value, key => this.labelOfKey(key))
      : named;
  }

  private startList(): Figure[] {
    const figures: Figure[] = [];
    this.lists.push({ figures, minor: true });
    return figures;
  }

  private labelOfKey(key: string): Label {
    const label =
      this.keyLabels.get(key) ??
      labelOfField(this.reader.fieldSides?.[key] ?? key);
    this.keyLabels.set(key, label);
    return label;
  }
}

keepCompiled(new DataWalk({ readText: () => [] }));

function once<T>(make: () => T): () => T {
  let value: T | undefined;
  return () => (value ??= make());
}

/** In a name such as "USDTbuy", T is for transfer and B for banknote. */
function labelOfField(key: string): Label {
  const spelt = key
    .slice(0, LONGEST_KEY)
    .replace(
      /^([a-z]{3}_?)?([bct])_?(?=buy|sell)/i,
      (_, code = '', letter) =>
        `${code} ${/t/i.test(letter) ? 'transfer' : 'cash'} `,
    );
  // Cards that hold prices are a page's, not a bank's.
  return labelOfName(mayHoldPrices(key) ? spelt : spelt.replace(/cards?/i, ''));
}

/** Under "buy", `rate` is the price, and `id` or `date` is not. */
function isPriceField(key: string, label: Label): boolean {
  if (/date|time|id$/i.test(key) && !/bid$/i.test(key)) {
    return false;
  }
  return (
    label.sides.length === 1 ||
    (label.unknown === 0 &&
      (label.isAboutRates || !!label.subject || label.kinds.length > 0)) ||
    /^(value|amount|#text)$/i.test(key)
  );
}

/** Undefined for a field that holds words or a flag, and so is no price. */
function amountOfField(value: unknown): Amount | undefined {
  if (typeof value === 'number') {
    return { value };
  }
  if (typeof value !== 'string') {
    return value === null ? BLANK : undefined;
  }
  if (value.length > (/\p{Nd}/u.test(value) ? 60 : 8)) {
    return undefined;
  }
  const tokens = tokensOf(value);
  const [first, ...others] = tokens.flatMap(t =>
    t.type === 'label' ? [] : [t.amount],
  );
  if (tokens.length === 0) {
    return BLANK;
  }
  return others.length > 0 ? UNREADABLE : first;
}

/** A table as arrays, whose first row holds the headings. */
function rowsAsObjects(items: unknown[]): unknown[] {
  const [header, ...rows] = items;
  const isHeader =
    Array.isArray(header) &&
    header.every(cell => typeof cell === 'string') &&
    mayHoldPrices(header.join());
  if (
    !isHeader ||
    !rows.every(row => Array.isArray(row) && row.length === header.length)
  ) {
    return items;
  }
  return (rows as unknown[][]).map(row =>
    Object.fromEntries(row.map((cell, at) => [`${header[at]} ${at}`, cell])),
  );
}

// Reads JSON, XML and attributes: a field's name and those round it label it.
import { foldText, type Side } from '@rates/contract';
import type { Figure, PriceList } from '../figures';
import {
  labelOf,
  labelOfName,
  onlySide,
  type Kind,
  type Label,
} from '../language/labels';
import { BLANK, UNREADABLE, type Amount } from '../language/numbers';
import { agreedSubject, type Subject } from '../language/subject';
import { tokensOf } from '../language/tokens';
import { checkLimit } from '../limits';

export interface DataReader {
  /** Fields whose names say nothing, and the side that each is known to be. */
  fieldSides?: Record<string, Side> | undefined;
  /** Reads a page or more data that is held in a string. */
  readText(text: string, name: string): PriceList[];
}

interface Context {
  subject?: Subject | undefined;
  side?: Side | undefined;
  kind?: Kind | undefined;
  figures: Figure[];
  depth: number;
}

type Fields = Record<string, unknown>;

const LONGEST_NAME = 60;
const MENTIONS_A_SIDE = /buy|sell|bid|ask|purchas|شراء|بيع|\\u0634\\u0631/i;

export function mayHoldPrices(text: string): boolean {
  return MENTIONS_A_SIDE.test(text);
}

export function readData(
  data: unknown,
  name: string,
  reader: DataReader,
): PriceList[] {
  const lists: PriceList[] = [];
  const keyLabels = new Map<string, Label>();

  function startList(): Figure[] {
    const figures: Figure[] = [];
    lists.push({ figures, minor: true });
    return figures;
  }

  function labelOfKey(key: string): Label {
    const label =
      keyLabels.get(key) ?? labelOfField(reader.fieldSides?.[key] ?? key);
    keyLabels.set(key, label);
    return label;
  }

  function visit(key: string, value: unknown, outer: Context): void {
    checkLimit('nesting', outer.depth);
    const label = labelOfKey(key);
    if (label.role) {
      return;
    }
    const context = {
      subject:
        label.unknown < 2 && label.subject?.code !== 'EGP'
          ? (label.subject ?? outer.subject)
          : outer.subject,
      side: onlySide(label) ?? outer.side,
      kind:
        outer.kind === 'other' ? outer.kind : (onlyKind(label) ?? outer.kind),
      figures: outer.figures,
      depth: outer.depth + 1,
    };
    if (Array.isArray(value)) {
      const figures = context.subject ? context.figures : startList();
      rowsAsObjects(value).forEach(item =>
        visit('', item, { ...context, figures }),
      );
    } else if (isFields(value)) {
      const own = { ...context, ...describe(value, context) };
      Object.entries(value).forEach(([field, item]) => visit(field, item, own));
    } else if (typeof value === 'string' && /[<{]/.test(value)) {
      lists.push(...(mayHoldPrices(value) ? reader.readText(value, key) : []));
    } else if (context.subject && context.side && isPriceField(key, label)) {
      const amount = amountOfField(value);
      const { subject, side, kind } = context;
      context.figures.push(
        ...(amount ? [{ subject, side, kind, amount }] : []),
      );
    }
  }

  /** What an object's own strings say of it: `{code: "USD", type: "Cash"}`. */
  function describe(fields: Fields, outer: Context): Partial<Context> {
    const own = labelsOfStrings(fields, 0);
    const subjectIn = (labels: Label[]) =>
      agreedSubject(labels.flatMap(label => label.subject ?? []));
    const direct = subjectIn(own);
    const named =
      direct && direct.code !== 'EGP'
        ? direct
        : subjectIn(labelsOfStrings(fields, 3));
    const subject = named && named.code !== 'EGP' ? named : outer.subject;
    const [, per] =
      Object.entries(fields).find(([key]) => labelOfKey(key).role === 'unit') ??
      [];
    // A title such as "Cards" far above the prices says nothing of them.
    const pure = own.filter(
      label => label.unknown === 0 && (direct || onlyKind(label) !== 'other'),
    );
    return {
      subject: subject && { ...subject, per: Number(per) || subject.per },
      side: pure.map(onlySide).find(Boolean) ?? outer.side,
      kind:
        outer.kind === 'other'
          ? outer.kind
          : (pure.map(onlyKind).find(Boolean) ?? outer.kind),
    };
  }

  visit(name, data, { figures: startList(), depth: 0 });
  return lists.filter(list => list.figures.length > 0);
}

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function onlyKind({ kinds }: Label): Kind | undefined {
  return kinds.length === 1 ? kinds[0] : undefined;
}

/** In a name such as "USDTbuy", T is for transfer and B for banknote. */
function labelOfField(key: string): Label {
  const spelt = key
    .slice(0, LONGEST_NAME)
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

function labelsOfStrings(fields: Fields, levels: number): Label[] {
  return Object.values(fields).flatMap(value => {
    if (typeof value === 'string') {
      const isName =
        value.length <= LONGEST_NAME &&
        !/^[\d.]*$|\.\w{3,4}$|^\/|:\/\//.test(value);
      return isName ? [labelOf(foldText(value))] : [];
    }
    return levels > 0 && isFields(value)
      ? labelsOfStrings(value, levels - 1)
      : [];
  });
}

/** Undefined for a field that holds words or a flag, and so is no price. */
function amountOfField(value: unknown): Amount | undefined {
  if (typeof value === 'number') {
    return { value };
  }
  if (typeof value !== 'string') {
    return value === null ? BLANK : undefined;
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

// What the names and strings round a field say about its number.
import { foldText, type Side } from '@rates/contract';
import type { Figure } from '../figures';
import { labelOf, onlySide, type Kind, type Label } from '../language/labels';
import { agreedSubject, CERTAINTY, type Subject } from '../language/subject';

export interface Context {
  subject?: Subject | undefined;
  side?: Side | undefined;
  kind?: Kind | undefined;
  /** What the name of a field round it is for. */
  keyedAs?: Subject['code'] | undefined;
  /** The list that its figures join. */
  figures: Figure[];
}

type Fields = Record<string, unknown>;

const LONGEST_NAME = 60;
const NUMBER_OR_ADDRESS = /^[\d.]*$|\.\w{3,4}$|^\/|:\/\//;
const SETTING = /default|selected/i;
/** As in `{fields: {currency: {value: "USD"}}}`. */
const DEEPEST_NAME = 3;

export function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Drupal puts each field in a list of one. */
export function unwrapped(value: unknown): unknown {
  const [only, ...others] = Array.isArray(value) ? value : [];
  return others.length === 0 &&
    isFields(only) &&
    Object.keys(only).join() === 'value'
    ? only
    : value;
}

/** Inside a field with this label. */
export function under(outer: Context, label: Label): Context {
  const subject = label.unknown < 2 ? label.subject : undefined;
  const inner = within(outer, subject, [label]);
  if (subject?.certainty !== CERTAINTY.named) {
    return inner;
  }
  // As in `{USD: {CNY: {buy: 7.1}}}`, which is no price in pounds.
  const isCrossRate = !!outer.keyedAs && outer.keyedAs !== subject.code;
  return isCrossRate
    ? { ...inner, kind: 'other' }
    : { ...inner, keyedAs: subject.code };
}

/** Inside an object such as `{code: "USD", type: "Cash", units: 1}`. */
export function described(
  outer: Context,
  fields: Fields,
  labelOfKey: (key: string) => Label,
): Context {
  const own = [
    ...labelsOfStrings(fields, 0),
    ...labelsOfFlags(fields, labelOfKey),
  ];
  const direct = subjectAmong(own);
  const inner = within(
    outer,
    direct ?? subjectAmong(labelsOfStrings(fields, DEEPEST_NAME)),
    // A title such as "Cards" far above the prices says nothing of them.
    own.filter(
      label => label.unknown === 0 && (direct || onlyKind(label) !== 'other'),
    ),
  );
  const [, per] =
    Object.entries(fields).find(([key]) => labelOfKey(key).role === 'unit') ??
    [];
  if (inner.subject && Number(per) > 0) {
    inner.subject = { ...inner.subject, per: Number(per) };
  }
  return inner;
}

function within(
  outer: Context,
  subject: Subject | undefined,
  labels: Label[],
): Context {
  return {
    subject: subject && subject.code !== 'EGP' ? subject : outer.subject,
    side: labels.map(onlySide).find(Boolean) ?? outer.side,
    kind:
      outer.kind === 'other'
        ? outer.kind
        : (labels.map(onlyKind).find(Boolean) ?? outer.kind),
    keyedAs: outer.keyedAs,
    figures: outer.figures,
  };
}

function subjectAmong(labels: Label[]): Subject | undefined {
  const subject = agreedSubject(labels.flatMap(label => label.subject ?? []));
  return subject?.code === 'EGP' ? undefined : subject;
}

function onlyKind({ kinds }: Label): Kind | undefined {
  return kinds.length === 1 ? kinds[0] : undefined;
}

/** As in `isCash: false`. */
function labelsOfFlags(
  fields: Fields,
  labelOfKey: (key: string) => Label,
): Label[] {
  return Object.entries(fields).flatMap(([key, value]) => {
    const [, quality] = /^is_?(\w+)$/i.exec(key) ?? [];
    if (typeof value !== 'boolean' || !quality) {
      return [];
    }
    const kind = onlyKind(labelOfKey(quality));
    if (kind === 'cash' || kind === 'transfer') {
      return [labelOf((kind === 'cash') === value ? 'cash' : 'transfer')];
    }
    const isWithdrawn =
      /^(?:active|deleted)$/i.test(quality) &&
      value === /deleted/i.test(quality);
    return isWithdrawn ? [labelOf('old')] : [];
  });
}

function labelsOfStrings(fields: Fields, levels: number): Label[] {
  return Object.entries(fields).flatMap(([key, field]) => {
    const value = unwrapped(field);
    if (typeof value === 'string') {
      const isName =
        value.length <= LONGEST_NAME &&
        !NUMBER_OR_ADDRESS.test(value) &&
        !SETTING.test(key);
      return isName ? [labelOf(foldText(value))] : [];
    }
    return levels > 0 && isFields(value)
      ? labelsOfStrings(value, levels - 1)
      : [];
  });
}

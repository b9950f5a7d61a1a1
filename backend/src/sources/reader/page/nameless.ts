// Names the currency of a row or card that has no words for it.
import { CURRENCY_CODES, foldText } from '@rates/contract';
import {
  amended,
  isStrange,
  labelOf,
  nameIn,
  plainLabel,
} from '../language/labels';
import { CERTAINTY, type Subject } from '../language/subject';
import type { Token } from '../language/tokens';
import { closest, hasAttributes, type Element } from './markup';
import { counterOf, labelsIn } from './pieces';
import type { Sheet } from './sheet';

const NAMING_ATTRIBUTES = [
  'id',
  'class',
  'style',
  'data-currency',
  'data-code',
];
const CODE = new RegExp(
  `(?<![a-z])(?:${CURRENCY_CODES.join('|')})(?![a-z])`,
  'gi',
);
const LONGEST_CARD = 16;

/** Goes by an id, a class or a tab, which count for no more than a flag. */
export function nameByMarkup(
  { pieces, numbersIn, panes }: Sheet,
  elements: Element[],
) {
  const wordsIn = counterOf(pieces, mayBeName);
  const cards = new Map<Element, Subject[]>();
  for (const element of elements.filter(hasAttributes)) {
    const card = closest(
      element,
      ({ start, end }) => numbersIn(start, end) > 1 || wordsIn(start, end) > 0,
    );
    if (
      card &&
      card.end - card.start <= LONGEST_CARD &&
      wordsIn(card.start, card.end) === 0
    ) {
      const names = [...codesIn(element), nameIn(panes.get(element)) ?? []];
      cards.set(card, [...(cards.get(card) ?? []), ...names.flat()]);
    }
  }

  for (const [card, [name, ...others]] of cards) {
    const first = pieces[card.start];
    if (
      first &&
      name &&
      others.every(({ code }) => code === name.code) &&
      (first.token.type === 'blank' || first.token.type === 'label') &&
      !labelsIn(pieces, card).some(nameIn)
    ) {
      const label =
        first.token.type === 'label' ? first.token.label : plainLabel(0);
      const subject = { ...name, certainty: CERTAINTY.place };
      first.token = { type: 'label', label: amended(label, { subject }) };
    }
  }
}

function mayBeName(token: Token): boolean {
  return (
    token.type === 'label' && (!!nameIn(token.label) || isStrange(token.label))
  );
}

function codesIn({ attributes }: Element): Subject[] {
  return NAMING_ATTRIBUTES.flatMap(
    name => attributes[name]?.match(CODE) ?? [],
  ).flatMap(code => labelOf(foldText(code)).subject ?? []);
}

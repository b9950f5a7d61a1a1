// What a visitor sees in a form's fields.
import { foldText } from '@rates/contract';
import { kindOf, labelOf } from '../language/labels';
import { childElements, ownText, type Element } from './markup';

const MOST_KINDS = 4;

export function shownValue({ attributes }: Element): string {
  const { type = 'text', value = '' } = attributes;
  // A converter's amount is a round number, and no price.
  return (type.toLowerCase() === 'text' && /[.,]\d*[1-9]/.test(value)) ||
    (type !== 'hidden' &&
      ('readonly' in attributes || 'disabled' in attributes) &&
      !/button|submit|radio|checkbox/i.test(type))
    ? value
    : '';
}

/** The words on show in a drop-down list of cash and transfers, if it is one. */
export function chosenKind(select: Element): string {
  const options = childElements(select);
  const kinds = options
    .slice(0, MOST_KINDS)
    .map(option => kindOf(labelOf(foldText(ownText(option)))));
  const chosen =
    options.find(({ attributes }) => 'selected' in attributes) ?? options[0];
  return chosen && kinds.includes('cash') && kinds.includes('transfer')
    ? ownText(chosen)
    : '';
}

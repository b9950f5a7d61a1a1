// Flags and picture headings, read from their descriptions and file names.
import { foldText } from '@rates/contract';
import { currencyOfCountry } from '../language/currencyNames';
import {
  labelOf,
  labelOfName,
  onlySide,
  plainLabel,
  type Label,
} from '../language/labels';
import { remembered } from '../language/remembered';
import { agreedSubject, CERTAINTY, type Subject } from '../language/subject';
import type { Element } from './markup';

const FLAG_CLASS =
  /(?:^|\s)(?:fi|[\w-]*(?:flag|currency)(?:-icon)?)[-_ ]+([a-z]{2,3})(?=\s|$)/gi;

const LANGUAGE_SUFFIX = /[-_](?:ar|en)$/i;

const FLAG_EMOJI = /^\p{Regional_Indicator}{2}$/u;
/** From the letter of a flag emoji to the same letter in lower case. */
const EMOJI_OFFSET = 0x1f1e6 - 0x61;

export function labelOfFlag(text: string): Label | undefined {
  const subject =
    FLAG_EMOJI.test(text) &&
    currencyOfCountry(
      text.replace(/./gu, letter =>
        String.fromCodePoint((letter.codePointAt(0) ?? 0) - EMOJI_OFFSET),
      ),
    );
  return subject ? plainLabel(0, subject) : undefined;
}

export function labelOfPicture({
  tag,
  attributes,
}: Element): Label | undefined {
  const { class: classes = '' } = attributes;
  return tag === 'img' || (classes !== '' && /flag|fi-/i.test(classes))
    ? labelOfNames(attributes)
    : undefined;
}

interface Clue {
  label: Label | undefined;
  country: Subject | undefined;
}

// Most pictures are neither a flag nor a heading, and come back at every poll.
const clueInDescription = remembered(text =>
  clueOf(labelOf(foldText(text).replace(/flag|علم/, '')), undefined),
);
const clueInName = remembered(written => {
  const name = written.replace(/flags?|icon|\d+x\d+/gi, ' ');
  return clueOf(
    labelOfName(name.replace(LANGUAGE_SUFFIX, '')),
    currencyOfCountry(foldText(name.replace(/[-_]/g, ' '))),
  );
});

function clueOf(written: Label, country: Subject | undefined): Clue | null {
  const label = isClear(written) ? written : undefined;
  return label || country ? { label, country } : null;
}

function labelOfNames(attributes: Element['attributes']): Label | undefined {
  const clues = [
    clueInDescription(attributes.alt || attributes.title || ''),
    ...namesIn(attributes).map(clueInName),
  ].filter(clue => clue !== null);
  return clues.length > 0 ? labelAmong(clues) : undefined;
}

/** The picture's file, and what its classes call a flag. */
function namesIn(attributes: Element['attributes']): string[] {
  const { src, class: classes = '' } = attributes;
  const address = attributes['data-src'] ?? src ?? '';
  const file = address.split(/[?#]/)[0]?.split('/').at(-1)?.split('.')[0] ?? '';
  const names = [file.slice(0, 60)];
  for (const [, name = ''] of classes.slice(0, 200).matchAll(FLAG_CLASS)) {
    names.push(name);
  }
  return names;
}

function isClear(label: Label): boolean {
  return label.unknown === 0 && (!!label.subject || !!onlySide(label));
}

function labelAmong(clues: Clue[]): Label | undefined {
  const labels = clues.map(clue => clue.label);
  const countries = clues.map(clue => clue.country);
  const heading = labels.find(onlySide);
  if (heading) {
    return heading;
  }
  // Pictures are copied from row to row, so words beside them count for more.
  const subject = agreedSubject(
    [...labels.map(label => label?.subject), ...countries].flatMap(named =>
      named && named.code !== 'EGP'
        ? [{ ...named, certainty: Math.min(named.certainty, CERTAINTY.place) }]
        : [],
    ),
  );
  return subject && plainLabel(0, subject);
}

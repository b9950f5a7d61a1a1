// Parts a header that is one line of text into its headings.
import { mendAll, senseOf } from './vocabulary';

const FEWEST_LETTERS = 'buy sell buy sell'.length;
const MOST_LETTERS = 160;
const REPEATS_BUY = /(buy|bid|شراء).+\1/;

/** "Cash buy cash sell transfer buy transfer sell" is four headings. */
export function splitHeaderLine(folded: string): string[] {
  if (
    folded.length < FEWEST_LETTERS ||
    folded.length > MOST_LETTERS ||
    !REPEATS_BUY.test(folded)
  ) {
    return [folded];
  }
  const words = mendAll(folded.match(/\p{L}+/gu) ?? []).filter(
    word => senseOf(word) !== 'filler' && senseOf(word) !== 'rate',
  );
  // The first currency's name may follow.
  const pattern = words.map(letterOf).join('').replace(/\?+$/, '');
  const name = words.splice(pattern.length).join(' ');
  if (/^(?:(?:ks){4}|(?:sk){4})$/.test(pattern)) {
    const pairs = words.flatMap((word, at) =>
      at % 2 === 0 ? [`${word} ${words[at + 1]}`] : [],
    );
    return [...pairs, name].filter(Boolean);
  }
  return /^(?:kk)?ssss$/.test(pattern)
    ? [...words, name].filter(Boolean)
    : [folded];
}

/** k for a kind, and s for a side. */
function letterOf(word: string): string {
  const sense = senseOf(word);
  if (sense === 'buy' || sense === 'sell') {
    return 's';
  }
  return sense === 'cash' || sense === 'transfer' ? 'k' : '?';
}

import { westernDigits } from '@rates/contract';
import { GARBLE } from '../language/tokens';

const MAY_CONTINUE = /^[a-z\p{Nd}.,٫٬]/u;
const NO_WIDTH = /[\u200B\uFEFF]/g;
const UNIT_COUNT = /(?<![\d.,])1(?:00)?$/;
const LONGEST_INDENT = 200;

/** Joins the texts of elements that share a line. */
export class TextRun {
  private text = '';
  // Kept apart, since slicing a string that is still growing copies it all.
  private ending = '';

  append(written: string): void {
    // Editors leave spaces of no width, even inside numbers.
    const more = written.replace(NO_WIDTH, '');
    if (this.text === '') {
      this.text = this.ending = more;
    } else if (more !== '') {
      const before = this.ending.slice(-16);
      const joint = MAY_CONTINUE.test(more) ? this.jointOf(before, more) : ' ';
      this.text += joint + more;
      this.ending = joint === '' ? before + more : more;
    }
  }

  /** After words it marks a footnote. After a digit it may also be a decimal. */
  appendRaised(digit: string): void {
    if (/\p{Nd}$/u.test(this.ending.slice(-1))) {
      this.text += GARBLE;
      this.ending = GARBLE;
    } else if (/[.,٫]$/.test(this.ending.slice(-1))) {
      this.append(digit);
    }
  }

  /** The text so far, after which a new run starts. */
  take(): string {
    const { text } = this;
    this.text = this.ending = '';
    return text.trim();
  }

  private jointOf(before: string, next: string): string {
    if (!continuesNumber(before, next)) {
      return continuesWord(before, next) ? '' : ' ';
    }
    const [count] = UNIT_COUNT.exec(westernDigits(before)) ?? [];
    if (!count || !/^\p{Nd}/u.test(next) || !mayHoldName(this.text)) {
      return '';
    }
    // `DKK <b>1</b>7.65` is 17.65, or one krone at 7.65.
    return count === '1' ? GARBLE : ' ';
  }
}

/** Editors split numbers with tags, as in `48.<b>25</b>`. */
function continuesNumber(before: string, next: string): boolean {
  const [head] = /[\d.,]+$/.exec(westernDigits(before)) ?? [];
  if (!head) {
    return false;
  }
  const [tail] = /^[\d.,]+/.exec(westernDigits(next.slice(0, 16))) ?? [];
  return !!tail && /^\d+[.,]\d*$|^\d{1,3}$/.test(head + tail);
}

function mayHoldName(line: string): boolean {
  return line.length > LONGEST_INDENT || /[\p{L}\p{S}]/u.test(line);
}

/** As in `<b>B</b>uy`. */
function continuesWord(before: string, next: string): boolean {
  return /^[a-z]/.test(next) && /(?:^|\s)[A-Z]$/.test(before);
}

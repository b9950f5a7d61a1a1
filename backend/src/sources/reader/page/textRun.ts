import { westernDigits } from '@rates/contract';

const MAY_CONTINUE = /^[a-z\p{Nd}.,٫٬]/u;
const NO_WIDTH = '\u200B';
/** A letter that touches a number makes it unreadable. */
const GARBLE = 'x';

/** Joins the texts of elements that share a line. */
export class TextRun {
  private text = '';
  // Kept apart, since slicing a string that is still growing copies it all.
  private ending = '';

  append(written: string): void {
    // Editors leave spaces of no width, even inside numbers.
    const more = written.includes(NO_WIDTH)
      ? written.replaceAll(NO_WIDTH, '')
      : written;
    if (this.text === '') {
      this.text = this.ending = more;
    } else if (more !== '') {
      const before = this.ending.slice(-16);
      const isJoined =
        MAY_CONTINUE.test(more) &&
        (continuesNumber(before, more) || continuesWord(before, more));
      this.text += isJoined ? more : ` ${more}`;
      this.ending = isJoined ? before + more : more;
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
}

/** Editors split numbers with tags, as in `48.<b>25</b>`. */
function continuesNumber(before: string, next: string): boolean {
  const [head] = /[\d.,]+$/.exec(westernDigits(before)) ?? [];
  if (!head) {
    return false;
  }
  const [tail] = /^[\d.,]+/.exec(westernDigits(next.slice(0, 16))) ?? [];
  const mayBeUnitCount = /^1(00)?$/.test(head) && /^\d/.test(tail ?? '');
  return (
    !!tail && !mayBeUnitCount && /^\d+[.,]\d*$|^\d{1,3}$/.test(head + tail)
  );
}

/** As in `<b>B</b>uy`. */
function continuesWord(before: string, next: string): boolean {
  return /^[a-z]/.test(next) && /(?:^|\s)[A-Z]$/.test(before);
}

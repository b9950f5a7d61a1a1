// Builds a page's elements from its text.
import { Parser, type Handler } from 'htmlparser2';
import { remembered } from '../language/remembered';
import { keepCompiled } from '../keepCompiled';
import { checkLimit } from '../limits';
import {
  addAttribute,
  adopt,
  closest,
  elementOf,
  type Element,
} from './markup';

const CAPITAL_IN_TAG = /<[^\s<>A-Z]*[A-Z]/;

// V8 holds one copy of each key, and compares such copies without reading them.
const asKey = (name: string) => Object.keys({ [name]: 0 })[0] as string;
const sharedName = remembered(asKey);
const sharedLowerCase = remembered(name => asKey(name.toLowerCase()));

class Tree implements Partial<Handler> {
  open = elementOf('', undefined);
  readonly elements: [Element, ...Element[]] = [this.open];

  constructor(readonly xmlMode: boolean) {}

  onopentagname(tag: string): void {
    const element = elementOf(sharedName(tag), this.open);
    checkLimit.nesting(element.depth);
    checkLimit.elements(this.elements.push(element));
    adopt(this.open, element);
    this.open = element;
  }

  onattribute(written: string, value: string): void {
    const name = this.xmlMode ? sharedName(written) : sharedLowerCase(written);
    addAttribute(this.open, name, value);
  }

  onclosetag(): void {
    this.open = this.open.parent ?? this.open;
  }

  ontext(part: string): void {
    const { children } = this.open;
    const last = children.at(-1);
    if (typeof last === 'string') {
      children[children.length - 1] = last + part;
    } else {
      adopt(this.open, part);
    }
  }
}

/** Ignores stray end tags. */
class PageParser extends Parser {
  constructor(
    private readonly text: string,
    private readonly tree: Tree,
  ) {
    super(tree, {
      xmlMode: tree.xmlMode,
      // Lowering the case of a name is slow on a page with any Arabic in it.
      lowerCaseTags: !tree.xmlMode && CAPITAL_IN_TAG.test(text),
      lowerCaseAttributeNames: false,
    });
  }

  override onclosetag(start: number, end: number): void {
    const { xmlMode, open } = this.tree;
    if (xmlMode || !isStray(this.text.slice(start, end), open)) {
      super.onclosetag(start, end);
    }
  }
}

keepCompiled(new PageParser('', new Tree(false)));

/** Every element in document order, led by a root of our own. */
export function parseMarkup(
  text: string,
  xmlMode: boolean,
): [Element, ...Element[]] {
  // A download that was cut short may end in the middle of a price.
  const whole = text.slice(0, text.lastIndexOf('>') + 1) || text;
  const tree = new Tree(xmlMode);
  new PageParser(whole, tree).end(whole);
  return tree.elements;
}

/** Browsers let no end tag inside a table close what is outside it. */
function isStray(written: string, open: Element): boolean {
  if (written === open.tag) {
    return false;
  }
  const tag = written.toLowerCase();
  return (
    closest(open, each => each.tag === tag || each.tag === 'table')?.tag !==
      tag && tag !== 'br'
  );
}

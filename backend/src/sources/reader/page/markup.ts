// A page's elements, and the questions that are asked of them.
export interface Element {
  tag: string;
  attributes: Record<string, string>;
  children: (Element | string)[];
  parent: Element | undefined;
  depth: number;
  /** The range of the page's pieces that it holds, once laid out. */
  start: number;
  end: number;
}

// Object literals take a shape for each set of keys, and V8 would compile the
// reader again for every new one. Objects with no prototype share one shape.
const NO_ATTRIBUTES: Element['attributes'] = Object.create(null);
const NO_CHILDREN: Element['children'] = [];

export function elementOf(tag: string, parent: Element | undefined): Element {
  const depth = parent ? parent.depth + 1 : 0;
  return {
    tag,
    attributes: NO_ATTRIBUTES,
    children: NO_CHILDREN,
    parent,
    depth,
    start: 0,
    end: 0,
  };
}

/** Most elements have one child, and a first `push` makes room for seventeen. */
export function adopt(parent: Element, child: Element | string): void {
  if (parent.children.length === 0) {
    parent.children = [child];
  } else {
    parent.children.push(child);
  }
}

/** The first of an attribute that is written twice counts. */
export function addAttribute(element: Element, name: string, value: string) {
  if (!hasAttributes(element)) {
    element.attributes = Object.create(null);
  }
  element.attributes[name] ??= value;
}

/** Most elements have none, and each look-up of one is slow. */
export function hasAttributes({ attributes }: Element): boolean {
  return attributes !== NO_ATTRIBUTES;
}

export function childElements(element: Element): Element[] {
  return element.children.filter(child => typeof child !== 'string');
}

/** Those that were laid out as boxes of their own. */
export function shownChildren(element: Element): Element[] {
  return childElements(element).filter(({ start, end }) => end > start);
}

export function ownText(element: Element): string {
  return element.children.filter(child => typeof child === 'string').join(' ');
}

/** What the browser's title bar shows. */
export function titleOf(elements: Element[]): string {
  const title = elements.find(({ tag }) => tag === 'title');
  return title ? ownText(title) : '';
}

/** The words of a node, and of its children, but no deeper. */
export function textIn(node: Element | string): string {
  return typeof node === 'string'
    ? node
    : node.children
        .map(child => (typeof child === 'string' ? child : ownText(child)))
        .join(' ');
}

/** The element itself or its nearest ancestor that passes the test. */
export function closest(
  element: Element | undefined,
  test: (element: Element) => boolean,
): Element | undefined {
  let found = element;
  while (found && !test(found)) {
    found = found.parent;
  }
  return found;
}

export function isTitle({ tag }: Element): boolean {
  return /^(?:h\d|caption|legend)$/.test(tag);
}

export function isTableCell({ tag }: Element): boolean {
  return tag === 'td' || tag === 'th';
}

export function holds(element: Element, at: number): boolean {
  return element.start <= at && at < element.end;
}

import { childElements, ownText, type Element } from '../page/markup';

/** An element as the JSON that would say the same. */
export function dataOf(element: Element): unknown {
  const fields = new Map<string, unknown[]>();
  const add = (name: string, value: unknown) => {
    const key = name.replace(/^.*:/, '');
    const values = fields.get(key) ?? [];
    values.push(value);
    fields.set(key, values);
  };
  Object.entries(element.attributes)
    .filter(([name]) => !name.startsWith('xmlns'))
    .forEach(([name, value]) => add(name, value));
  childElements(element).forEach(child => add(child.tag, dataOf(child)));

  const text = ownText(element).trim();
  if (fields.size === 0) {
    return text;
  }
  if (text !== '') {
    add('#text', text);
  }
  return Object.fromEntries(
    [...fields].map(([key, values]) => [
      key,
      values.length > 1 ? values : values[0],
    ]),
  );
}

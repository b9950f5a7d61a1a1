import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly text: string) {}
}

export type Content = Markup | string | number | readonly Content[];

function render(content: Content): string {
  if (content instanceof Markup) {
    return content.text;
  }
  return typeof content === 'object'
    ? content.map(render).join('')
    : escapeHtml(String(content));
}

/** Whatever is put into the template stays text, unless it is markup too. */
export function html(
  parts: TemplateStringsArray,
  ...contents: Content[]
): Markup {
  return new Markup(String.raw({ raw: parts }, ...contents.map(render)));
}

// What a layout is given and returns, and the parts that layouts share.
import { bankOf, type BankId } from '@rates/contract';
import type { RateRow } from '../market/bankRates';

export interface Page {
  type: string;
  body: string | Buffer;
  /** 200 unless given. */
  status?: number;
}

export interface Visit {
  id: BankId;
  /** The address below the site's own prefix, with its query. */
  path: string;
  rows: RateRow[];
  now: number;
}

export type Layout = (visit: Visit) => Page;

export function sitePath(id: string, path: string): string {
  return `/sites/${id}${path}`;
}

export function jsonPage(value: unknown): Page {
  return { type: 'application/json', body: JSON.stringify(value) };
}

export function htmlPage(
  language: 'ar' | 'en',
  head: string,
  body: string,
): Page {
  const direction = language === 'ar' ? 'rtl' : 'ltr';
  return {
    type: 'text/html; charset=utf-8',
    body: `<!doctype html>
<html lang="${language}" dir="${direction}">
<head><meta charset="utf-8">${head}</head>
<body>
${body}
</body>
</html>`,
  };
}

export function bankPage(
  id: BankId,
  language: 'ar' | 'en',
  content: string,
): Page {
  const { nameAr, nameEn } = bankOf(id);
  const [name, notice] =
    language === 'ar'
      ? [nameAr, 'موقع تجريبي، وأسعاره غير حقيقية.']
      : [nameEn, 'A stand-in site with made-up prices.'];
  return htmlPage(
    language,
    `<title>${name}</title><link rel="icon" type="image/png" href="${sitePath(id, '/icon.png')}">`,
    `<header><a href="${sitePath(id, '/')}">${name}</a></header>
<main>
${content}
</main>
<footer>${notice}</footer>`,
  );
}

export const NOT_FOUND: Page = {
  ...htmlPage('en', '<title>Not found</title>', '<h1>Page not found</h1>'),
  status: 404,
};

export function tableRow(cells: readonly string[], tag = 'td'): string {
  return `<tr>${cells.map(cell => `<${tag}>${cell}</${tag}>`).join('')}</tr>`;
}

export function table(
  head: string,
  rows: readonly (readonly string[])[],
  attributes = '',
): string {
  return `<table${attributes && ` ${attributes}`}>
<thead>${head}</thead>
<tbody>
${rows.map(cells => tableRow(cells)).join('\n')}
</tbody>
</table>`;
}

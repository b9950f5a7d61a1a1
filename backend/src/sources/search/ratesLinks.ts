// Picks out the links that a person would try for today's exchange rates.
import { unescape } from 'node:querystring';
import { foldText } from '@rates/contract';
import type { Outline, PageLink } from '../outline';
import { follow, type Fence } from '../site';

// Matched against folded text: no hamza, ه for ة and ي for ى.
const PLAIN =
  /(exchange|currency|currencies|fx|forex) ?(rate|price)|rates? of exchange|(اسعار|سعر) (ال)?(صرف|عملات|عمله)/;
const LIKELY =
  /(foreign|currency) ?(exchange|currenc)|العملات الاجنبيه|صرف العملات/;
const POSSIBLE =
  /\b(rates|currency|currencies|fx|forex)\b|الاسعار|العملات|(?:^| )الصرف/;
// Such pages may hold a sound table of other prices than today's at the counter.
const OTHER_PRICES =
  /\b(archives?|histor\w*|news|press|blog|articles?|cards?|customs|forwards?|20\d\d)\b|ارشيف|تاريخي|سابقه|اخبار|بطاق|جمرك|جمارك|اجله/;
// "Rates" and "currencies" alone are as often about these.
const PRODUCTS =
  /\b(interest|deposits?|loans?|certificates?|accounts?)\b|فايده|فوايد|عايد|عوايد|ودايع|قروض|شهادات|حساب/;
const DOCUMENT = /\.(pdf|docx?|xlsx?|zip|png|jpe?g|gif|svg|webp)$/i;
// Longer than this, it is a headline or an advertisement.
const LONGEST_LABEL = 80;

function strengthOf(words: string): number {
  return [POSSIBLE, LIKELY, PLAIN].findLastIndex(sign => sign.test(words)) + 1;
}

function wordsIn(address: string): string {
  return foldText(
    unescape(address)
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[-_/.+#]/g, ' '),
  );
}

function scoreOf(link: PageLink, url: URL): number {
  const label = foldText(link.label);
  const path = wordsIn(url.pathname + url.hash);
  const words = `${label} / ${path}`;
  if (
    DOCUMENT.test(url.pathname) ||
    OTHER_PRICES.test(words) ||
    (PRODUCTS.test(words) && !PLAIN.test(words))
  ) {
    return 0;
  }
  const said = label.length > LONGEST_LABEL ? 0 : strengthOf(label);
  return 2 * said + strengthOf(path);
}

/** Without a fragment that only names a place on the page. */
function pageOf(url: URL): string {
  return /^#[!/]/.test(url.hash) ? url.href : url.href.replace(/#.*/, '');
}

/** The likeliest first, each once. */
export function ratesLinks(outline: Outline, page: URL, fence: Fence): URL[] {
  const base = URL.parse(outline.base, page.href) ?? page;
  const ranked = outline.links
    .flatMap(link => {
      const url = follow(link.href, base, fence);
      return url ? [{ href: pageOf(url), score: scoreOf(link, url) }] : [];
    })
    .filter(({ href, score }) => score > 0 && href !== pageOf(page))
    .sort((a, b) => b.score - a.score);
  return [...new Set(ranked.map(({ href }) => href))].map(
    href => new URL(href),
  );
}

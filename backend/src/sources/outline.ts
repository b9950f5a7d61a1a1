// What an HTML page points to, for finding rates pages and icons.
import { decodeBuffer } from 'encoding-sniffer';
import { Parser } from 'htmlparser2';

export interface PageLink {
  href: string;
  /** Its text, its title and its pictures' descriptions. */
  label: string;
}

export interface PageIcon {
  href: string;
  /** In pixels, as declared or as is usual for its kind. */
  size: number;
}

export interface Outline {
  /** What relative addresses start from, when it is not the page's own. */
  base: string;
  links: PageLink[];
  icons: PageIcon[];
  /** Where the page sends its visitors at once. */
  forwardsTo: string | null;
  hasScripts: boolean;
}

type Attributes = Record<string, string | undefined>;

const CODE_TYPE = /^$|module|(java|ecma)script/i;
// The parser slows with the square of the depth, and no real page is this deep.
const MAX_DEPTH = 1000;
const TOUCH_ICON_SIZE = 180;
const FAVICON_SIZE = 16;

function iconOf({ rel = '', href, sizes = '' }: Attributes): PageIcon[] {
  if (!href || !/(^|\s)(icon|apple-touch-icon\S*)(\s|$)/i.test(rel)) {
    return [];
  }
  const usual = /apple/i.test(rel) ? TOUCH_ICON_SIZE : FAVICON_SIZE;
  return [{ href, size: parseInt(sizes, 10) || usual }];
}

function forwardOf(meta: Attributes): string | null {
  const target = /url\s*=\s*['"]?([^'"]+)/i.exec(meta.content ?? '')?.[1];
  return (meta['http-equiv']?.toLowerCase() === 'refresh' && target) || null;
}

export function outlineOf(body: Uint8Array, contentType = ''): Outline {
  const outline: Outline = {
    base: '',
    links: [],
    icons: [],
    forwardsTo: null,
    hasScripts: false,
  };
  let depth = 0;
  let openLink: PageLink | null = null;
  const describe = (text = '') => {
    if (openLink) {
      openLink.label += ` ${text}`;
    }
  };
  const onopentag = (tag: string, attributes: Attributes) => {
    const { href, src, title, alt, type = '' } = attributes;
    if (++depth > MAX_DEPTH) {
      parser.pause();
    } else if (tag === 'a' && href) {
      openLink = { href, label: attributes['aria-label'] ?? title ?? '' };
      outline.links.push(openLink);
    } else if (tag === 'iframe' && src) {
      outline.links.push({ href: src, label: title ?? '' });
    } else if (tag === 'img') {
      describe(alt);
    } else if (tag === 'link') {
      outline.icons.push(...iconOf(attributes));
    } else if (tag === 'base') {
      outline.base ||= href ?? '';
    } else if (tag === 'meta') {
      outline.forwardsTo ??= forwardOf(attributes);
    } else if (tag === 'script') {
      outline.hasScripts ||= CODE_TYPE.test(type);
    }
  };
  const onclosetag = (tag: string) => {
    depth--;
    if (tag === 'a') {
      openLink = null;
    }
  };
  const parser = new Parser({ onopentag, ontext: describe, onclosetag });
  parser.end(
    decodeBuffer(Buffer.from(body), {
      transportLayerEncodingLabel: /charset="?([\w-]+)/i.exec(contentType)?.[1],
      defaultEncoding: 'utf-8',
    }),
  );
  return outline;
}

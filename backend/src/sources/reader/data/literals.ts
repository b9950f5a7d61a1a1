// Finds the data in a script without running it.
import JSON5 from 'json5';
import { checkLimit } from '../limits';
import { mayHoldPrices } from './fields';

interface Literal {
  /** The variable or property that it is given to. */
  name: string;
  value: unknown;
}

/** Strings, comments and brackets. */
const PARTS =
  /"[^"\\\n]*(?:\\[^][^"\\\n]*)*"?|'[^'\\\n]*(?:\\[^][^'\\\n]*)*'?|\/\/.*|\/\*[^]*?(?:\*\/|$)|[[\]{}]/g;
const OPENS_DATA =
  /^(?:\[\s*[[{"']|\{\s*(?:"[^"]*"|'[^']*'|[\w$]+)\s*:|["'][^]*[<{])/;
const BARE_KEY = /^[[\s]*\{\s*[\w$']/;
/** Code round the data fails to parse first; this bounds those attempts. */
const PASSES = 4;

export function literalsIn(script: string): Literal[] {
  const spans: [number, number][] = [];
  const open: number[] = [];
  for (const { 0: part, index } of script.matchAll(PARTS)) {
    if (part === '[' || part === '{') {
      checkLimit.nesting(open.push(index));
    } else if (part === ']' || part === '}') {
      spans.push([open.pop() ?? index, index + 1]);
    } else if (!part.startsWith('/')) {
      spans.push([index, index + part.length]);
    }
  }

  const literals: Literal[] = [];
  let budget = PASSES * script.length;
  let done = 0;
  for (const [start, end] of spans.sort(([a], [b]) => a - b)) {
    const source = script.slice(start, end);
    if (start < done || budget < 0 || !OPENS_DATA.test(source)) {
      continue;
    }
    if (!mayHoldPrices(source)) {
      done = end;
      continue;
    }
    budget -= source.length;
    const value = parseLiteral(source);
    if (value !== undefined) {
      const before = script.slice(Math.max(0, start - 60), start);
      const [, name = ''] =
        /([\w$]+)["']?\s*[:=]\s*(?:JSON\.parse\(\s*)?$/.exec(before) ?? [];
      literals.push({ name, value });
      done = end;
    }
  }
  return literals;
}

/** JSON first where it may be JSON, which is many times faster. */
export function parseLiteral(source: string): unknown {
  const parsers = BARE_KEY.test(source)
    ? [JSON5.parse]
    : [JSON.parse, JSON5.parse];
  for (const parse of parsers) {
    try {
      return parse(source);
    } catch {
      continue;
    }
  }
  return undefined;
}

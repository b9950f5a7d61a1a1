// Draws each currency's flag as a round PNG, from flag-icons (MIT). Some of
// its SVGs use features that phones do not draw.
//   npx tsx mobile/scripts/drawFlags.ts
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CURRENCY_CODES } from '@rates/contract';
import { Resvg } from '@resvg/resvg-js';

// A 30-point badge on a 3x screen.
const SIZE = 90;
const FOLDER = join(__dirname, '../assets/flags');

function rounded(flag: string): string {
  const radius = SIZE / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <clipPath id="round"><circle cx="${radius}" cy="${radius}" r="${radius}"/></clipPath>
    <g clip-path="url(#round)">${flag}</g>
  </svg>`;
}

mkdirSync(FOLDER, { recursive: true });
for (const code of CURRENCY_CODES) {
  // An ISO 4217 code starts with its issuer's country code.
  const country = code.slice(0, 2).toLowerCase();
  const source = require.resolve(`flag-icons/flags/1x1/${country}.svg`);
  const image = new Resvg(rounded(readFileSync(source, 'utf8'))).render();
  writeFileSync(join(FOLDER, `${code}.png`), image.asPng());
}

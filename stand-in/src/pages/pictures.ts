// The stand-in's PNG files: abstract site icons, not any bank's real logo.
import { BANK_IDS, type BankId } from '@rates/contract';
import { PNG } from 'pngjs';
import type { Page } from './page';

type Colour = readonly [red: number, green: number, blue: number];

/** Negative inside the shape; x and y run from -1 to 1. */
type Shape = (x: number, y: number) => number;

const SIZE = 96;
const INK: Colour = [244, 241, 232];

const GROUNDS: Colour[] = [
  [38, 84, 124],
  [24, 104, 82],
  [134, 44, 58],
  [150, 98, 30],
  [84, 62, 132],
  [26, 108, 124],
  [70, 82, 100],
];

const { abs, hypot, max, min } = Math;

const MARKS: Shape[] = [
  // A pyramid, a ring, columns, a diamond, a crescent and a chevron.
  (x, y) => max(0.85 * abs(x) - 0.53 * y - 0.29, y - 0.36),
  (x, y) => min(abs(hypot(x, y) - 0.44) - 0.08, hypot(x, y) - 0.15),
  (x, y) => max(min(abs(x), abs(abs(x) - 0.34)) - 0.1, abs(y) - 0.42),
  (x, y) => abs(0.71 * (abs(x) + abs(y)) - 0.32) - 0.08,
  (x, y) => max(hypot(x, y) - 0.52, 0.42 - hypot(x - 0.22, y + 0.12)),
  (x, y) => max(0.78 * abs(y - 0.8 * abs(x) + 0.22) - 0.12, abs(x) - 0.48),
];

function draw(shape: Shape, ground: Colour): Page {
  const image = new PNG({ width: SIZE, height: SIZE });
  const centred = (pixel: number) => (2 * pixel + 1) / SIZE - 1;
  for (let pixel = 0; pixel < SIZE * SIZE; pixel++) {
    const distance = shape(
      centred(pixel % SIZE),
      centred(Math.floor(pixel / SIZE)),
    );
    const cover = min(1, max(0, 0.5 - (distance * SIZE) / 2));
    const mix = (channel: 0 | 1 | 2) =>
      ground[channel] + cover * (INK[channel] - ground[channel]);
    image.data.set([mix(0), mix(1), mix(2), 255], pixel * 4);
  }
  return { type: 'image/png', body: PNG.sync.write(image) };
}

/** Some smaller banks have none, so that the app's initials are seen too. */
export function siteIcon(id: BankId): Page | null {
  const index = BANK_IDS.indexOf(id);
  const mark = MARKS[index % MARKS.length];
  const ground = GROUNDS[index % GROUNDS.length];
  return mark && ground && (index < 6 || index % 4 !== 2)
    ? draw(mark, ground)
    : null;
}

/** The ruled lines of a scanned table. */
export function ratesPicture(): Page {
  return draw((x, y) => 0.02 - min(abs(x), abs(y) % 0.25), [40, 40, 40]);
}

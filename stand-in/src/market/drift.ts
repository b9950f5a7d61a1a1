// The made-up market is a function of the time since the demo began, so its
// history, its pages and a restarted demo all agree without storing a price.
import { MINUTE } from '@rates/contract';

// As in a random walk, a swing grows with the square root of its length.
const WAVES = Array.from({ length: 13 }, (_, index) => {
  const minutes = 2 * 2.47 ** index;
  return { period: minutes * MINUTE, size: 0.00005 * Math.sqrt(minutes) };
});

/** A fixed number from 0 to 1 for each whole `seed`. */
export function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

/** A factor that is 1 at the start and wanders a few percent in a year. */
export function drift(seed: number, elapsed: number): number {
  return WAVES.reduce((sum, { period, size }, index) => {
    const phase = 2 * Math.PI * scatter(seed * WAVES.length + index);
    return sum + size * (Math.sin(phase + elapsed / period) - Math.sin(phase));
  }, 1);
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

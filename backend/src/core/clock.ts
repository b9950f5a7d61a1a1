/** Milliseconds since the epoch. The demo and the tests move theirs by hand. */
export interface Clock {
  now(): number;
}

export const systemClock: Clock = { now: () => Date.now() };

export function toIso(time: number): string {
  return new Date(time).toISOString();
}

// Small server messages for tests that steer the order of events.
export const NOW = 1_800_000_000;

export function unit(id: string, buy: number, hash = `${id}${buy}`) {
  return { id, hash, quotes: [['USD', buy, 1000, 0, 0, NOW, 0, 0, 0, 0]] };
}

export function reply(digest: string, ...units: ReturnType<typeof unit>[]) {
  const readAges = Object.fromEntries(units.map(({ id }) => [id, 0]));
  return { now: NOW, digest, readAges, units };
}

export function prices(from: string, ...rest: Parameters<typeof reply>) {
  return { ...reply(...rest), type: 'prices', from };
}

export function beat(digest: string) {
  return { type: 'beat', now: NOW, digest };
}

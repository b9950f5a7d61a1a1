import { describe, it } from 'vitest';
import { programs } from './programs';

/** A suite that is skipped where its program is missing, and fails in CI. */
export function describeNeeding(
  program: keyof typeof programs,
  name: string,
  suite: () => void,
) {
  if (programs[program]) {
    describe(name, suite);
  } else if (process.env.CI) {
    it(name, () => {
      throw new Error(`${program} is not installed`);
    });
  } else {
    describe.skip(`${name} (needs ${program})`, suite);
  }
}

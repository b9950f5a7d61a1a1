import { MINUTE } from '@rates/contract';
import { startTestBackend } from '../../support/testBackend';

export const ADMIN_TOKEN = 'operator:secret';

/** CIB's dollar has jumped alone, and QNB's first euro has no witness. */
export async function startWithHolds() {
  const backend = await startTestBackend({ env: { ADMIN_TOKEN } });
  await backend.show('cib', { USD: [48.1, 48.2] });
  backend.clock.advance(MINUTE);
  await backend.show('cib', { USD: [70.5, 70.75] });
  await backend.show('qnb', { EUR: [55.1234, 55.4321] });
  return backend;
}

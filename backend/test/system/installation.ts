// Real server processes that collect from a stand-in site.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { BANK_IDS, GOLD_SOURCE_IDS } from '@rates/contract';
import { onTestFinished } from 'vitest';
import { startStandIn } from '../../../stand-in/src/standIn';
import { control } from '../../../stand-in/test/control';
import { spawnServer } from '../support/serverProcess';
import { newStorage } from '../support/testBackend';

const ADMIN_TOKEN = 'a-token-for-the-system-tests';

/** Only CIB is switched on, so that a process starts and polls quickly. */
export async function newInstallation(overrides = {}) {
  const standIn = await startStandIn({ empty: true, still: true });
  onTestFinished(() => standIn.stop());
  const storage = await newStorage();
  const SOURCES_FILE = join(storage.DATA_DIR, 'sources.json');
  const off = [...BANK_IDS, ...GOLD_SOURCE_IDS]
    .filter(id => id !== 'cib')
    .map(id => [id, { enabled: false }]);
  writeFileSync(SOURCES_FILE, JSON.stringify(Object.fromEntries(off)));
  const env = {
    ...storage,
    SOURCES_FILE,
    SOURCES_BASE_URL: standIn.url,
    ADMIN_TOKEN,
    ...overrides,
  };

  function spawn(more = {}) {
    const server = spawnServer({ ...env, ...more });
    onTestFinished(() => server.kill());
    return server;
  }

  return {
    env,
    spawn,
    async start(more = {}) {
      const server = spawn(more);
      return { ...server, url: await server.ready };
    },
    setDollar: buy =>
      control(standIn.url).quote({
        bankId: 'cib',
        currency: 'USD',
        buy,
        sell: 50,
      }),
  };
}

export function collectAt({ url }) {
  return fetch(`${url}/admin/collect`, {
    method: 'POST',
    headers: { authorization: `Bearer ${ADMIN_TOKEN}` },
  });
}

export async function dollarAt({ url }) {
  const [quote] = await (await fetch(`${url}/quotes?bank=cib`)).json();
  return quote?.buy;
}

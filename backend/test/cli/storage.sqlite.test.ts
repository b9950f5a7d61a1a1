import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createLog } from '../../src/core/log';
import { readSettings } from '../../src/core/settings';
import { openDatabase } from '../../src/db/openDatabase';
import { Phone, startMarket } from '../services/alerts/phone';
import { runRates } from '../support/serverProcess';
import { startTestBackend, temporaryFolder } from '../support/testBackend';

async function withBackup() {
  const backend = await startMarket();
  const phone = await Phone.install(backend);
  const file = join(temporaryFolder(), 'backup.sqlite');
  expect(await runRates(['backup', file], backend.env)).toMatchObject({
    status: 0,
  });
  return { backend, phone, file };
}

describe('rates backup and restore', () => {
  it('bring back prices and installations, and keep what they replace', async () => {
    const { backend, phone, file } = await withBackup();
    await backend.move('cib', 'USD', 48.5);
    await backend.restart(() => runRates(['restore', file], backend.env));

    expect((await backend.quote('cib')).buy).toBe(48.1);
    expect((await phone.save()).status).toBe(200);
    expect(readdirSync(backend.env.DATA_DIR).join()).toContain('.replaced-');
    expect(statSync(file).mode % 0o1000).toBe(0o600);
  });

  it('restore over a damaged database', async () => {
    const { backend, file } = await withBackup();
    await backend.restart(async () => {
      writeFileSync(join(backend.env.DATA_DIR, 'rates.sqlite'), 'damaged');
      await runRates(['restore', file], backend.env);
    });

    expect((await backend.quote('cib')).buy).toBe(48.1);
  });

  it('refuse to overwrite a file, a running service, or with a bad backup', async () => {
    const { backend, file } = await withBackup();
    const refusal = async (...args) => {
      const { status, stderr } = await runRates(args, backend.env);
      return `${status} ${stderr}`;
    };

    expect(await refusal('backup', file)).toMatch(/^1 .*exists already/);
    expect(await refusal('restore', file)).toMatch(/^1 .*Stop the service/);
    await backend.restart(async () => {
      writeFileSync(file, 'not a database');
      expect(await refusal('restore', file)).toMatch(/^1 .*not a usable/);
    });
    expect((await backend.quote('cib')).buy).toBe(48.1);
  });

  it("cannot bring the demo's prices to a real service", async () => {
    const env = { SOURCES_BASE_URL: 'http://127.0.0.1:1' };
    const demo = await startTestBackend({ env });
    const file = join(temporaryFolder(), 'backup.sqlite');
    expect(existsSync(join(demo.env.DATA_DIR, 'rates.sqlite'))).toBe(false);
    await runRates(['backup', file], demo.env);
    const real = { DATA_DIR: temporaryFolder() };
    await runRates(['restore', file], real);

    await expect(
      openDatabase(readSettings(real), createLog('silent')),
    ).rejects.toThrow('holds demo prices');
  });
});

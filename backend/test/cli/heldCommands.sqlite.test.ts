import { afterEach, expect, test, vi } from 'vitest';
import { acceptCommand, heldCommand } from '../../src/cli/heldCommands';
import { ADMIN_TOKEN, startWithHolds } from '../routers/admin/heldBackend';
import { freePort } from '../support/ports';
import { startTestBackend } from '../support/testBackend';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
});

async function start() {
  const backend = await startWithHolds();
  vi.stubEnv('ADMIN_TOKEN', ADMIN_TOKEN);
  vi.stubEnv('HOST', '127.0.0.1');
  vi.stubEnv('PORT', new URL(backend.url).port);
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  const held = async (options = {}) => {
    await heldCommand(options);
    return print.mock.lastCall[0];
  };
  return { backend, held };
}

test('each line that `held` prints accepts its reading', async () => {
  const { backend, held } = await start();
  const commands = [...(await held()).matchAll(/rates accept (.+)/g)];
  expect(commands.map(([, words]) => words)).toEqual([
    'cib USD 70.5 70.75',
    'qnb EUR 55.1234 55.4321',
  ]);
  for (const [, words] of commands) {
    await acceptCommand(...words.split(' '), {});
  }
  expect(await backend.quote('cib')).toMatchObject({ buy: 70.5 });
  expect(await held()).toBe('Nothing is held.');
});

test('`accept` forgives letter case and Arabic digits', async () => {
  const { held } = await start();
  await acceptCommand('CIB', 'usd', '٧٠٫٥٠', '70.7500', {});
  expect(JSON.parse(await held({ json: true }))).toMatchObject([
    { sourceId: 'qnb', code: 'EUR', reason: 'first-quote', accepted: null },
  ]);
});

test.each([
  ['cib USD 70.5 70.8', 'now shows USD at 70.5 / 70.75'],
  ['cib EUR 1 2', 'no EUR on hold'],
  ['cib USD 70,5 70.75', 'buy: expected a price in pounds'],
  ['nobank USD 1 2', 'sourceId: expected one of'],
])('`accept %s` names the cause', async (words, cause) => {
  await start();
  await expect(acceptCommand(...words.split(' '), {})).rejects.toThrow(cause);
});

test('a server that cannot be used is named with the cause', async () => {
  const { held } = await start();
  const { url } = await startTestBackend();
  await expect(held({ url })).rejects.toThrow('runs without ADMIN_TOKEN');
  const nobody = `http://127.0.0.1:${await freePort()}`;
  await expect(held({ url: nobody })).rejects.toThrow('No server answers');
  vi.stubEnv('ADMIN_TOKEN', 'other');
  await expect(held()).rejects.toThrow('a different ADMIN_TOKEN');
  vi.stubEnv('ADMIN_TOKEN', '');
  await expect(held()).rejects.toThrow('Set ADMIN_TOKEN');
});

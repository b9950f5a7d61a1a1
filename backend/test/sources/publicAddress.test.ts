import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { Downloader } from '../../src/sources/downloader';
import { LIMITS } from '../../src/sources/limits';
import { isPublicAddress, publicLookup } from '../../src/sources/publicAddress';
import { handClock, html, startSites } from './support/fakeSites';

// These addresses are only classified: nothing connects to them.
const PUBLIC = '41.33.1.1';

it.each([
  ...['127.0.0.1', '10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1'],
  ...['100.64.0.1', '0.0.0.0', '224.0.0.1', '::1', '::', 'fd00::1', 'fe80::1'],
  ...['::ffff:10.0.0.1', '64:ff9b::a00:1', '2002:a00:1::1'],
])('counts %s as private', address => {
  expect(isPublicAddress(address)).toBe(false);
});

it.each([PUBLIC, `::ffff:${PUBLIC}`, '2c0f:fc88::1'])(
  'counts %s as public',
  address => {
    expect(isPublicAddress(address)).toBe(true);
  },
);

function lookUp(error, answer) {
  const lookup = publicLookup((_name, _options, done) =>
    done(error, answer, 4),
  );
  return new Promise(resolve =>
    lookup('bank.test', {}, (failure, found) => resolve(failure ?? found)),
  );
}

it('passes on a lookup only if every address in it is public', async () => {
  const both = [{ address: PUBLIC }, { address: '10.0.0.1' }];
  const notFound = new Error('ENOTFOUND');
  expect(await lookUp(null, PUBLIC)).toBe(PUBLIC);
  expect(await lookUp(null, both.slice(0, 1))).toEqual([{ address: PUBLIC }]);
  expect(await lookUp(null, '10.0.0.1')).toBeInstanceOf(Error);
  expect(String(await lookUp(null, both))).toContain('address 10.0.0.1');
  expect(await lookUp(notFound, undefined)).toBe(notFound);
});

it('does not connect to a name that resolves to a private address', async () => {
  const server = await startSites({ '/': html('inside') });
  const downloader = new Downloader(readSettings({}), handClock(), LIMITS);
  onTestFinished(() => downloader.close());
  const url = new URL(server.url.replace('127.0.0.1', 'localhost'));

  await expect(downloader.get(url, link => link)).rejects.toMatchObject({
    kind: 'unreachable',
    message: expect.stringContaining('private address'),
  });
  expect(server.connections).toBe(0);
});

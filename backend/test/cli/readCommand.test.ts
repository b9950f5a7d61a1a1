import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { readCommand } from '../../src/cli/readCommand';
import { HEADER, row, table } from '../sources/reader/support';

const folder = mkdtempSync(join(tmpdir(), 'rates-read-'));
const PAGE = table(
  HEADER,
  row('USD', 48.1, 48.2),
  row('JPY', 0.32, 0.325),
  row('EUR', 52.7, 52.3),
  row('GBP', 610, 615),
);

afterEach(() => vi.restoreAllMocks());
afterAll(() => rmSync(folder, { recursive: true }));

async function run(page: string, flags: Parameters<typeof readCommand>[1]) {
  const [out, errors] = (['log', 'error'] as const).map(name =>
    vi.spyOn(console, name).mockImplementation(() => {}),
  );
  const file = join(folder, 'page.html');
  writeFileSync(file, page);
  await readCommand(file, flags);
  return { out: out.mock.calls.join('\n'), errors: errors.mock.calls.flat() };
}

it('prints valid readings as JSON, and the cause of the others apart', async () => {
  const { out, errors } = await run(PAGE, {
    json: true,
    usd: '٤٨٫٥',
    source: ' HDB',
  });
  expect(JSON.parse(out)).toEqual([
    { currencyCode: 'USD', buy: 48.1, sell: 48.2, kind: 'cash' },
    { currencyCode: 'JPY', buy: 32, sell: 32.5, kind: 'cash' },
  ]);
  expect(errors).toEqual([
    'EUR left out: sell 52.3 is below buy 52.7',
    expect.stringMatching(/^GBP left out: buy 610 is out of line/),
  ]);
});

it('prints a table otherwise', async () => {
  const { out } = await run(PAGE, { usd: '48,5' });
  expect(out).toMatch(/^100 JPY +32\.0000 +32\.5000 +cash$/m);
});

it.each([
  [table(HEADER, row('USD', 48.2, 48.1)), {}, /no valid prices/],
  ['<p>Welcome</p>', {}, /no named prices/],
  [PAGE, { usd: 'high' }, /--usd must be/],
  [PAGE, { usd: '0' }, /--usd must be/],
  [PAGE, { source: 'nobank' }, /"nobank"/],
])('fails with the cause (%#)', async (page, flags, cause) => {
  await expect(run(page, flags)).rejects.toThrow(cause);
});

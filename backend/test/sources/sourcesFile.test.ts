import { expect, it } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { enabledSources } from '../../src/sources/sourcesFile';
import {
  dollarIn,
  html,
  ratesTable,
  startClient,
  startSites,
  status,
  tempFile,
} from './support/fakeSites';

const fileOf = content => ({
  SOURCES_FILE: tempFile(
    'sources.json',
    typeof content === 'string' ? content : JSON.stringify(content),
  ),
});
const sourcesWith = content => enabledSources(readSettings(fileOf(content)));

it('turns a source off', async () => {
  const sites = await startSites();
  const environment = fileOf('\uFEFF{"hdb": {"enabled": false}}\r\n');
  const client = startClient(sites, { environment });
  expect(client.ids).toHaveLength(33);
  await expect(client.poll('hdb')).rejects.toThrow('turns hdb off');
  expect(sites.requests).toEqual([]);
});

it('uses a corrected address and no other', async () => {
  const sites = await startSites({
    '/sites/adib/new?lang=en': html(ratesTable(48.25)),
    '/sites/adib/old': html(ratesTable(47)),
  });
  const client = startClient(sites, {
    environment: fileOf({ adib: { url: 'https://www.adib.eg/new?lang=en' } }),
    remembered: new Map([['adib', `${sites.url}/sites/adib/old`]]),
  });
  expect(dollarIn(await client.poll('adib'))).toBe(48.25);

  sites.routes['/sites/adib/new?lang=en'] = status(404);
  await expect(client.poll('adib')).rejects.toMatchObject({ kind: 'no-page' });
  expect(sites.requests).toHaveLength(2);
});

it("moves a source's whole site", () => {
  const sources = sourcesWith({ nbk: { home: 'https://www.bank.test/' } });
  const { site } = sources.find(({ id }) => id === 'nbk');
  expect(site.pages(new URL('https://bank.test/rates'))).not.toBeNull();
  expect(site.pages(new URL('https://www.nbk.com/egypt/rates'))).toBeNull();
});

it.each([
  [{ qbn: {} }, /"qbn"/],
  [{ qnb: { enable: false } }, /"enable"[^]*qnb/],
  [{ qnb: { enabled: 'no' } }, /qnb\.enabled/],
  [{ qnb: { url: 'www.qnb.com.eg' } }, /https[^]*qnb\.url/],
  [{ qnb: { url: 'http://www.qnb.com.eg/' } }, /https[^]*qnb\.url/],
  [{ qnb: { home: 'https://127.0.0.1/' } }, /domain name[^]*qnb\.home/],
  [{ qnb: { url: 'https://aggregator.test/' } }, /own site[^]*at qnb/],
  [{ nbk: { url: 'https://www.nbk.com/kuwait/fx' } }, /own site[^]*at nbk/],
  [{ nbk: { home: 'https://www.nbk.com/' } }, /own site[^]*at nbk/],
  ['{"qnb": ', /sources\.json[^]*JSON/],
  ['[]', /expected object/],
])('refuses %j, naming the cause', (content, cause) => {
  expect(() => sourcesWith(content)).toThrow(cause);
});

it('refuses a file that is missing', () => {
  const settings = readSettings({ SOURCES_FILE: 'no-such-file.json' });
  expect(() => enabledSources(settings)).toThrow(/no-such-file\.json/);
});

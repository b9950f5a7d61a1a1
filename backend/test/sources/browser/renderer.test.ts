import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, it, onTestFinished } from 'vitest';
import { chromiumFlags } from '../../../src/sources/browser/chromium';
import { describeNeeding } from '../../support/needs';
import { programs } from '../../support/programs';
import {
  ADIB,
  dollarIn,
  html,
  link,
  QNB,
  ratesTable,
  redirect,
  startClient,
  startSites,
  status,
} from '../support/fakeSites';

const DATA = '/sites/adib/data';
const SHOW_DATA = `fetch('data').then(reply => reply.text()).then(show);`;

/** A page whose script can `show` markup. */
const drawn = (script, headers = {}) =>
  html(
    `<div id="app"></div><script>const show = markup => (app.innerHTML = markup); ${script}</script>`,
    headers,
  );
const data = (body, headers = {}) => status(200, headers, body);

async function start(routes, limits = {}) {
  const sites = await startSites(routes);
  const client = startClient(sites, {
    environment: { CHROMIUM_PATH: programs.chromium },
    limits: { renderMs: 55_000, renderQuietMs: 900, ...limits },
  });
  return { sites, client };
}

it("turns Chromium's sandbox off for root alone", () => {
  expect(chromiumFlags(false).join()).not.toContain('sandbox');
  expect(chromiumFlags(true)).toContain('--no-sandbox');
});

describeNeeding('chromium', 'a page drawn by JavaScript', () => {
  it('is drawn afresh on each poll, reusing unchanged scripts', async () => {
    const route = '#/EN/ExchangeRatesAndCurrencyConverter';
    const script = `if (location.hash === '${route}') fetch('data').then(reply => reply.text()).then(markup => (document.body.innerHTML = markup));`;
    const { sites, client } = await start({
      '/sites/nbe/NBE/E/': html('<script src="app.js"></script>', {
        etag: '"1"',
      }),
      '/sites/nbe/NBE/E/app.js': (request, response) =>
        (request.headers['if-none-match']
          ? status(304)
          : data(script, { etag: '"1"' }))(request, response),
      '/sites/nbe/NBE/E/data': data(ratesTable(48.1)),
    });
    expect(dollarIn(await client.poll('nbe'))).toBe(48.1);
    sites.routes['/sites/nbe/NBE/E/data'] = data(ratesTable(48.25));
    expect(dollarIn(await client.poll('nbe'))).toBe(48.25);

    const revalidated = sites.requests.filter(
      ({ headers }) => headers['if-none-match'],
    );
    expect(revalidated).toMatchObject([{ url: '/sites/nbe/NBE/E/app.js' }]);
    const agents = sites.requests.map(({ headers }) => headers['user-agent']);
    expect(new Set(agents)).toEqual(new Set(['BankRatesTracker/1.0']));
  });

  it('may post for its data, with cookies and through a redirect', async () => {
    const { client } = await start({
      [ADIB]: drawn(
        `fetch('moved', { method: 'POST', body: 'today' }).then(reply => reply.text()).then(show);`,
        { 'set-cookie': ['a=1', 'b=2'] },
      ),
      '/sites/adib/moved': status(307, { location: DATA }),
      [DATA]: async (request, response) => {
        const asked = `${request.headers.cookie} ${await text(request)}`;
        response.end(asked === 'a=1; b=2 today' ? ratesTable() : asked);
      },
    });
    expect(dollarIn(await client.poll('adib'))).toBe(48.1);
  });

  it('is not read while it shows placeholders or counts up', async () => {
    const { client } = await start({
      [ADIB]: drawn(`
        const table = dollar => atob('${btoa(ratesTable(10, 1))}').replace('10.0000', dollar).replace('10.1000', dollar + 1);
        show(table(30));
        fetch('data').then(reply => reply.json()).then(dollar => {
          let shown = dollar - 10;
          const count = setInterval(() => {
            show(table(++shown));
            if (shown === dollar) clearInterval(count);
          }, 150);
        });`),
      [DATA]: (_request, response) =>
        setTimeout(() => response.end('48'), 2500),
    });
    expect(dollarIn(await client.poll('adib'))).toBe(48);
  });

  it('is not read when its data fails, whatever it shows', async () => {
    const { client } = await start({
      [ADIB]: drawn(`show(atob('${btoa(ratesTable(30))}')); ${SHOW_DATA}`),
      [DATA]: status(503),
    });
    await expect(client.poll('adib')).rejects.toThrow('data answered HTTP 503');
  });

  it('is found from a home page whose menu is drawn too', async () => {
    const { sites, client } = await start({
      [QNB]: drawn(`show('${link('fx')}');`),
      [`${QNB}fx`]: drawn(SHOW_DATA),
      [`${QNB}data`]: data(ratesTable()),
    });
    expect(dollarIn(await client.poll('qnb'))).toBe(48.1);
    expect(client.remembered.get('qnb')).toBe(`${sites.url}${QNB}fx`);
  });

  it('reaches nothing but its own site', async () => {
    const other = await startSites();
    const udp = createSocket('udp4').bind(0, '127.0.0.1');
    await once(udp, 'listening');
    onTestFinished(() => udp.close());
    const datagrams = [];
    udp.on('message', datagram => datagrams.push(datagram));
    const { sites, client } = await start({
      [ADIB]: drawn(`
        const out = '${other.url}/', socket = out.replace('http', 'ws');
        document.body.insertAdjacentHTML('beforeend',
          '<img src="' + out + '"><iframe src="' + out + '"></iframe>' +
          ['preconnect', 'prefetch', 'stylesheet'].map(rel => '<link rel="' + rel + '" href="' + out + '">').join(''));
        document.head.append(Object.assign(document.createElement('script'), { src: out }));
        fetch(out); fetch('away'); fetch('/sites/cib/'); navigator.sendBeacon(out); open(out);
        new EventSource(out); new WebSocket(socket); new WebSocket('ws://' + location.host + '/control');
        new Worker(URL.createObjectURL(new Blob(['fetch("' + out + '"); new WebSocket("' + socket + '")'])));
        navigator.serviceWorker.register('worker.js');
        const call = new RTCPeerConnection({ iceServers: [
          { urls: 'stun:127.0.0.1:${udp.address().port}' },
          { urls: 'turn:' + new URL(out).host + '?transport=tcp', username: 'a', credential: 'b' },
        ] });
        call.createDataChannel('');
        call.setLocalDescription().then(() => { ${SHOW_DATA} });`),
      '/sites/adib/away': redirect(other.url),
      [DATA]: data(ratesTable()),
    });
    expect(dollarIn(await client.poll('adib'))).toBe(48.1);
    expect(other.connections).toBe(0);
    expect(datagrams).toEqual([]);
    expect(new Set(sites.paths())).toEqual(
      new Set([ADIB, DATA, '/sites/adib/away']),
    );
  });

  it('names the other site that its rates would have come from', async () => {
    const other = await startSites({ '/': data(ratesTable()) });
    const { client } = await start({
      [ADIB]: drawn(SHOW_DATA.replace('data', other.url)),
    });
    await expect(client.poll('adib')).rejects.toMatchObject({
      kind: 'unreadable',
      message: expect.stringContaining(
        `requests to ${new URL(other.url).host}`,
      ),
    });
  });

  it('is blocked when the site refuses its data', async () => {
    const { client } = await start({
      [ADIB]: drawn(SHOW_DATA),
      [DATA]: status(429, { 'retry-after': '300' }),
    });
    await expect(client.poll('adib')).rejects.toMatchObject({
      kind: 'blocked',
      retryAfterMs: 300_000,
    });
  });

  it('is given up when its script never ends', async () => {
    const { client } = await start(
      { [ADIB]: drawn('for (;;);') },
      { renderMs: 4000 },
    );
    await expect(client.poll('adib')).rejects.toThrow(
      'did not finish within 4 s',
    );
  });
});

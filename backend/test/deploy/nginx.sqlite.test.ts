import { spawnSync } from 'node:child_process';
import { on, once } from 'node:events';
import { createServer } from 'node:http';
import { Agent, fetch } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { ADMIN_TOKEN, startWithHolds } from '../routers/admin/heldBackend';
import { describeNeeding } from '../support/needs';
import { programs } from '../support/programs';
import { prepareSite, startNginx } from './nginxSite';

async function proxyTo(backendUrl) {
  const { url, ca } = await startNginx(backendUrl);
  const dispatcher = new Agent({ connect: { ca } });
  onTestFinished(() => dispatcher.destroy());
  const call = (path, options = {}) =>
    fetch(url + path, { dispatcher, redirect: 'manual', ...options });
  return { url, ca, call };
}

/** Answers with what it was sent, and a number that is never the same. */
async function startEcho() {
  let serial = 0;
  const server = createServer(({ headers }, response) => {
    response.setHeader('cache-control', 'no-cache');
    response.end(JSON.stringify({ serial: serial++, headers }));
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

describeNeeding('nginx', 'the nginx site', () => {
  test('passes nginx -t', async () => {
    const { args } = await prepareSite('http://127.0.0.1:8000');
    const { status, stderr } = spawnSync(programs.nginx, [...args, '-t']);
    expect(status, String(stderr)).toBe(0);
  });

  test('carries reads, the socket and the forms over TLS', async () => {
    const backend = await startWithHolds();
    const { url, ca, call } = await proxyTo(backend.url);
    const buy = async () =>
      (await (await call('/quotes?currency=USD')).json())[0].buy;
    expect(await buy()).toBe(48.1);

    const socket = new WebSocket(`${url}/live`, { ca });
    onTestFinished(() => socket.terminate());
    const frames = on(socket, 'message');
    const next = async () => JSON.parse((await frames.next()).value[0]);
    expect(await next()).toMatchObject({ type: 'beat' });

    const accepted = await call('/admin/accept', {
      method: 'POST',
      headers: { authorization: `Bearer ${ADMIN_TOKEN}`, origin: url },
      body: new URLSearchParams('sourceId=cib&code=USD&buy=70.5&sell=70.75'),
    });
    expect(accepted.status).toBe(200);
    expect(await next()).toMatchObject({ type: 'prices' });
    await expect.poll(buy).toBe(70.5);
  });

  test('caches the read routes and nothing else', async () => {
    const { call } = await proxyTo(await startEcho());
    const repeats = async path => {
      const serial = async () => (await (await call(path)).json()).serial;
      return (await serial()) === (await serial());
    };
    for (const path of ['/sync?have=a', '/quotes?bank=cib', '/gold']) {
      await expect.poll(() => repeats(path)).toBe(true);
    }
    for (const path of ['/health', '/admin', '/metrics', '/devices/a/inbox']) {
      expect(await repeats(path), path).toBe(false);
    }
  });

  test("names the client's own address, whatever it claims", async () => {
    const { call } = await proxyTo(await startEcho());
    const headers = { 'x-forwarded-for': '127.0.0.9' };
    const echo = await (await call('/health', { headers })).json();
    expect(echo.headers['x-forwarded-for']).toBe('127.0.0.1');
  });
});

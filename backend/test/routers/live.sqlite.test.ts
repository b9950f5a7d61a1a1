import { once } from 'node:events';
import { connect } from 'node:net';
import { CURRENCY_CODES, HEARTBEAT_EVERY } from '@rates/contract';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import { startTestBackend } from '../support/testBackend';

async function openLive(backend, query = '', options = {}) {
  const url = `${backend.url.replace('http', 'ws')}/live${query}`;
  const socket = new WebSocket(url, options);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on('message', frame => messages.push(JSON.parse(frame)));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  const heard = async () => {
    socket.ping();
    await once(socket, 'pong');
    return messages;
  };
  return { socket, heard, closed };
}

describe('/live', () => {
  it('greets with the digest, then sends each change as a step from the last', async () => {
    const backend = await startTestBackend();
    await backend.show('cbe', { USD: [48.1, 48.3] });
    await backend.show('cib', { USD: [48.1, 48.3] });
    const live = await openLive(backend);
    const alertsOnly = await openLive(backend, '?prices=0');
    await backend.show('cib', { USD: [48.25, 48.3] });

    const [beat, change] = await live.heard();
    const { digest, units } = await backend.get('/sync');
    expect(change).toMatchObject({ type: 'prices', from: beat.digest, digest });
    expect(change.units).toEqual(units.filter(unit => unit.id === 'cib'));
    expect(await alertsOnly.heard()).toEqual([beat]);
  });

  it('beats, and drops a phone that has stopped answering', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const backend = await startTestBackend();
    const alive = await openLive(backend);
    const gone = await openLive(backend, '', { autoPong: false });
    for (let beats = 0; beats < 2; beats++) {
      vi.advanceTimersByTime(HEARTBEAT_EVERY);
      await alive.heard();
      await alive.heard();
    }

    await gone.closed;
    expect(await alive.heard()).toHaveLength(3);
  });

  it.each([
    ['text that is not JSON', '{"type"', 1008],
    ['an unknown message', '{"type":"buy"}', 1008],
    ['deep nesting', '['.repeat(4000) + ']'.repeat(4000), 1008],
    ['an oversized frame', 'x'.repeat(9000), 1009],
  ])('closes on %s and carries on', async (_name, frame, code) => {
    const backend = await startTestBackend();
    const live = await openLive(backend);
    live.socket.send(frame);

    expect(await live.closed).toBe(code);
    expect(await (await openLive(backend)).heard()).toHaveLength(1);
  });

  it('cuts off a socket that floods it', async () => {
    const backend = await startTestBackend();
    const live = await openLive(backend);
    for (let sent = 0; sent < 100; sent++) {
      live.socket.ping();
    }

    expect([1006, 1008]).toContain(await live.closed);
  });

  it('cuts off a socket that does not read, and keeps serving the rest', async () => {
    const backend = await startTestBackend();
    const prices = CURRENCY_CODES.map(code => [code, [48.1, 48.3]]);
    const { board } = backend.parts;
    const empty = board.snapshot;
    for (const bank of ['cbe', 'cib', 'alexbank', 'banque-misr']) {
      await backend.show(bank, Object.fromEntries(prices));
    }
    const [slow, quick] = [await openLive(backend), await openLive(backend)];
    slow.socket.pause();
    // About 20 MB, which is more than the system's own buffers take.
    for (let round = 0; round < 5000; round++) {
      board.emit('change', empty);
      await once(quick.socket, 'message');
    }
    slow.socket.resume();

    expect(await slow.closed).toBe(1006);
    expect(quick.socket.readyState).toBe(WebSocket.OPEN);
  });

  it('refuses sockets past its limit, while reads carry on', async () => {
    const backend = await startTestBackend({ env: { MAX_SOCKETS: '2' } });
    await openLive(backend);
    await openLive(backend);

    await expect(openLive(backend)).rejects.toThrow('503');
    expect(await backend.get('/currencies')).toHaveLength(18);
  });
});

describe('HTTP limits', () => {
  it.each([
    ['an oversized body', JSON.stringify({ ack: 'x'.repeat(20_000) }), 413],
    ['a malformed body', '{"ack": [', 400],
  ])('refuses %s', async (_name, body, status) => {
    const backend = await startTestBackend();
    const response = await fetch(`${backend.url}/devices/phone/register`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });

    expect(response.status).toBe(status);
    expect((await response.json()).error.message).toMatch(/body/i);
  });

  it('refuses a request that never finishes', async () => {
    const backend = await startTestBackend();
    const socket = connect(Number(new URL(backend.url).port), '127.0.0.1');
    socket.write('GET /sync HTTP/1.1\r\nHost: localhost\r\n');

    expect(Buffer.concat(await socket.toArray()).toString()).toMatch(/ 408 /);
  });
});

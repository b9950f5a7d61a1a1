import { once } from 'node:events';
import { MINUTE, SECOND } from '@rates/contract';
import { WebSocketServer } from 'ws';
import { http } from '../../src/api/client';
import { openLiveSocket } from '../../src/api/liveSocket';
import { beat } from '../support/wire';

let server, socket, messages, downs;

async function until(isDone) {
  while (!isDone()) {
    await new Promise(setImmediate);
  }
}

/** The server's end of the next connection, once its first beat is heard. */
async function nextConnection() {
  const [peer] = await once(server, 'connection');
  const count = messages.length;
  peer.send(JSON.stringify(beat('a')));
  await until(() => messages.length > count);
  return peer;
}

beforeEach(async () => {
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  http.defaults.baseURL = `http://127.0.0.1:${server.address().port}`;
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  messages = [];
  downs = 0;
  socket = openLiveSocket('/live', {
    onMessage: message => messages.push(message),
    onDown: () => downs++,
  });
});

afterEach(() => {
  socket.close();
  server.clients.forEach(peer => peer.terminate());
  server.close();
  jest.useRealTimers();
});

test('sends only while open, and passes on only messages that it knows', async () => {
  const ack = { type: 'ack', ids: ['1'] };
  expect(socket.send(ack)).toBe(false);
  const peer = await nextConnection();
  expect(socket.send(ack)).toBe(true);
  expect(JSON.parse((await once(peer, 'message'))[0])).toEqual(ack);

  ['<html>', 'null', '{"type":"new"}', '{"type":"prices","units":1}'].forEach(
    frame => peer.send(frame),
  );
  peer.send(JSON.stringify(beat('b')));
  await until(() => messages.length > 1);
  expect(messages).toEqual([beat('a'), beat('b')]);
});

test('gives up on a server that has gone silent, and connects again', async () => {
  await nextConnection();
  jest.advanceTimersByTime(50 * SECOND);
  expect(socket.isOpen()).toBe(true);
  jest.advanceTimersByTime(10 * SECOND);
  expect(downs).toBe(1);
  await nextConnection();
  expect(socket.isOpen()).toBe(true);
});

test('waits longer after each quick drop, up to a minute', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const waits = [];
  for (let drop = 1; drop <= 7; drop++) {
    (await nextConnection()).close();
    await until(() => downs === drop);
    const droppedAt = Date.now();
    jest.advanceTimersToNextTimer();
    waits.push((Date.now() - droppedAt) / SECOND);
  }
  random.mockRestore();
  expect(waits).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('stays closed once closed', async () => {
  const peer = await nextConnection();
  socket.close();
  socket.reconnect();
  await once(peer, 'close');
  jest.advanceTimersByTime(10 * MINUTE);
  expect([socket.isOpen(), downs, server.clients.size]).toEqual([false, 0, 0]);
});

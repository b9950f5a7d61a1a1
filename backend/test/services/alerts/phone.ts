// An app, as the backend sees it: over real HTTP and a real socket.
import { once } from 'node:events';
import { DEFAULT_ALERT_CHOICES, MINUTE } from '@rates/contract';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { startTestBackend, TestClock } from '../../support/testBackend';

export const ALERTS_ON = { ...DEFAULT_ALERT_CHOICES, enabled: true };

export function summary({ currencyCode, bankId, prevBuy, buy }) {
  return `${currencyCode} ${bankId} ${prevBuy}>${buy}`;
}

/** A backend on which CIB and the central bank quote dollars and euros. */
export async function startMarket(time = undefined) {
  const backend = await startTestBackend({ clock: new TestClock(time) });
  const pages = {};
  const move = (bankId, code, buy, kind = 'cash') => {
    pages[bankId] = { ...pages[bankId], [code]: [buy, buy + 0.1, kind] };
    return backend.show(bankId, pages[bankId]);
  };
  for (const bankId of ['cbe', 'cib']) {
    await move(bankId, 'USD', 48.1);
    await move(bankId, 'EUR', 52);
  }
  backend.clock.advance(MINUTE);
  return Object.assign(backend, { move });
}

export async function openSocket(backend) {
  const socket = new WebSocket(`${backend.url.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  const answers = [];
  socket.on('message', frame => {
    const message = JSON.parse(frame);
    if (message.type === 'alerts' || message.type === 'unauthorized') {
      answers.push(message);
    }
  });
  await once(socket, 'open');
  const send = message => socket.send(JSON.stringify(message));
  /** Resolves once each end has read all that the other sent before. */
  const roundTrip = () => (socket.ping(), once(socket, 'pong'));
  const alerts = () => answers.flatMap(answer => answer.alerts ?? []);
  return {
    send,
    alerts,
    cut: () => socket.terminate(),
    async identify({ deviceId, token }) {
      const count = answers.length;
      send({ type: 'identify', deviceId, token });
      await expect.poll(() => answers.length).toBeGreaterThan(count);
      return answers[count];
    },
    /** Every alert so far, once the server has nothing more to send. */
    async heard() {
      await roundTrip();
      await backend.parts.alerts.deliverDue();
      await roundTrip();
      return alerts().map(summary);
    },
  };
}

export class Phone {
  token: string;

  constructor(
    public backend,
    readonly deviceId = 'phone-1',
  ) {}

  /** Registers and, unless `choices` is null, saves them with alerts on. */
  static async install(backend, choices = {}, deviceId = undefined) {
    const phone = new Phone(backend, deviceId);
    phone.token = (await phone.call('POST', 'register')).body.token;
    if (choices) {
      expect((await phone.save(choices)).status).toBe(200);
    }
    return phone;
  }

  /** The same installation, calling another process. */
  at(backend) {
    return Object.assign(new Phone(backend), this, { backend });
  }

  async call(method, route, body = undefined, headers = {}) {
    const path = `/devices/${encodeURIComponent(this.deviceId)}/${route}`;
    const response = await fetch(this.backend.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const { status } = response;
    return {
      status,
      headers: response.headers,
      body: text && JSON.parse(text),
    };
  }

  save(choices = {}) {
    return this.call('PUT', 'prefs', { ...ALERTS_ON, ...choices });
  }

  async inbox(ack = []) {
    const { status, body } = await this.call('POST', 'inbox', { ack });
    expect(status).toBe(200);
    return body.alerts;
  }

  /** Polls and acknowledges, as the app does. */
  async poll() {
    const alerts = await this.inbox();
    expect(await this.inbox(alerts.map(alert => alert.id))).toEqual([]);
    return alerts.map(summary);
  }

  async connect() {
    const socket = await openSocket(this.backend);
    expect((await socket.identify(this)).type).toBe('alerts');
    return socket;
  }
}

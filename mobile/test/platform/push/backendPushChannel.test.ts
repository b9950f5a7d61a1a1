import { DEFAULT_ALERT_CHOICES, MINUTE } from '@rates/contract';
import { raise, spoilToken, watchCalls } from '../../alerts/support/steps';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { http } from '../../../src/api/client';
import { createBackendPushChannel } from '../../../src/platform/push/backendPushChannel';
import { withDemo } from '../../support/renderApp';

const backend = withDemo();
const wire = watchCalls();

const TAGS = { ...DEFAULT_ALERT_CHOICES, enabled: true };
const count = (call: string) => wire.calls.filter(each => each === call).length;

let channel;
let received: string[];

beforeEach(async () => {
  received = [];
  channel = createBackendPushChannel();
  channel.onMessage(async alert => received.push(alert.currencyCode) > 0);
  await channel.register('FCDBD8EF-62FC/4ECB?');
  await channel.setTags(TAGS);
  wire.calls = [];
});

it('registers again once, however many calls meet the dead token', async () => {
  await spoilToken();

  await Promise.all([channel.collect(), channel.collect(), channel.sendTest()]);
  await raise(backend.demo, 'EUR');
  await channel.collect();

  expect([count('post register'), count('put prefs')]).toEqual([1, 1]);
  expect(received).toContain('EUR');
});

it('sends the tags later if they were lost after registering again', async () => {
  await spoilToken();
  wire.losesRequest = call => call === 'put prefs';
  await expect(channel.collect()).rejects.toThrow('lost');

  wire.losesRequest = () => false;
  await channel.collect();
  await raise(backend.demo, 'EUR');
  await channel.collect();

  expect([count('post register'), received]).toEqual([1, ['EUR']]);
});

it('puts the old tags back after a save whose reply was lost', async () => {
  wire.losesReply = call => call === 'put prefs';
  const gbpOnly = { ...TAGS, currencies: ['GBP'] };
  await expect(channel.setTags(gbpOnly)).rejects.toThrow('lost');

  wire.losesReply = () => false;
  await channel.collect();
  await raise(backend.demo, 'GBP');
  await raise(backend.demo, 'EUR');
  await channel.collect();

  expect(received).toEqual(['EUR']);
});

it("does not take a network's sign-in page for a save", async () => {
  const request = jest
    .spyOn(http, 'request')
    .mockResolvedValue({ data: '<html>' });
  await expect(channel.setTags({ ...TAGS, catchUp: true })).rejects.toThrow();
  await expect(channel.clearTags()).rejects.toThrow();
  request.mockRestore();
});

it('sends no tags that it cannot remember', async () => {
  const { setItem } = AsyncStorage;
  AsyncStorage.setItem = () => Promise.reject(new Error('The disk is full'));
  const saving = channel.setTags({ ...TAGS, catchUp: true });
  await expect(
    saving.finally(() => (AsyncStorage.setItem = setItem)),
  ).rejects.toThrow('stored');
  expect(wire.calls).toEqual([]);
});

describe('while listening', () => {
  let stop: () => void;
  let pollNow: () => Promise<void>;

  function listen(socket: 'shared' | 'own') {
    const timers = jest.spyOn(globalThis, 'setInterval');
    stop = channel.listen(socket);
    [pollNow] = timers.mock.calls.find(([, every]) => every === MINUTE);
    timers.mockRestore();
  }

  afterEach(() => stop());

  it('polls the inbox while there is no socket', async () => {
    listen('shared');
    await raise(backend.demo, 'EUR');

    pollNow();

    await waitFor(() => expect(received).toEqual(['EUR']));
  });

  it('polls only every fifth minute after three failures', async () => {
    listen('shared');
    wire.losesRequest = () => true;
    const polled = [];
    for (let minute = 1; minute <= 13; minute++) {
      wire.calls = [];
      await pollNow();
      if (wire.calls.length > 0) {
        polled.push(minute);
      }
    }
    expect(polled).toEqual([1, 2, 3, 8, 13]);
  });

  it('polls beside a working socket only for an alert left unshown', async () => {
    let canShow = false;
    let checks = 0;
    channel = createBackendPushChannel();
    channel.onMessage(async alert => canShow && received.push(alert.id) > 0);
    channel.onChecked(async () => checks++);
    listen('own');
    await waitFor(() => expect(checks).toBe(1));
    await pollNow();
    expect(wire.calls).toEqual([]);

    await raise(backend.demo, 'EUR');
    await waitFor(() => expect(checks).toBeGreaterThan(1));
    canShow = true;
    await pollNow();
    await pollNow();

    expect(received).toHaveLength(1);
    expect(wire.calls).toEqual(['post inbox', 'post inbox ack']);
  });
});

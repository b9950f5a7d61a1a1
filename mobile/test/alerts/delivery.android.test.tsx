import './support/android';
import {
  notifeeNative,
  phone,
  runPeriodicJob,
  tapNotification,
} from './support/phone';
import { MINUTE } from '@rates/contract';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { renderApp, setAppState } from '../support/renderApp';
import {
  followDefaults,
  quitApp,
  raise,
  settledTitles,
  spoilToken,
  stored,
  switchAlerts,
  titles,
  unacknowledged,
  wakeClosedApp,
  watchCalls,
  withPhone,
} from './support/steps';

const backend = withPhone();
const wire = watchCalls();

const EURO_ROSE = 'ارتفع اليورو في بنك مصر';
const DOLLAR_ROSE = 'ارتفع الدولار في بنك مصر';

const shows = (...expected: string[]) =>
  waitFor(() => expect(titles()).toEqual(expected));

describe('with the app open', () => {
  it('acceptance check 7: one push for EUR, and none 5 minutes later', async () => {
    await followDefaults();

    await raise(backend.demo, 'EUR');
    await shows(EURO_ROSE);
    await backend.demo.advanceClock(5 * MINUTE);
    await raise(backend.demo, 'EUR');

    expect(await settledTitles()).toEqual([EURO_ROSE]);
    expect(phone.tray.get('rate-EUR').android).toMatchObject({
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
    await waitFor(async () => expect(await unacknowledged()).toEqual([]));
  });

  it('acceptance check 8: no push with the master switch off', async () => {
    await followDefaults();
    await switchAlerts(false);

    await raise(backend.demo, 'USD');

    expect(await unacknowledged()).toEqual([]);
    await switchAlerts(true);
    expect(await settledTitles()).toEqual([]);
  });

  it('registers again when the socket refuses its token', async () => {
    await followDefaults();
    await setAppState('background');
    await spoilToken();
    wire.calls = [];

    await setAppState('active');
    await waitFor(() =>
      expect(wire.calls).toEqual([
        'post inbox',
        'post register',
        'put prefs',
        'post inbox',
      ]),
    );
    await raise(backend.demo, 'EUR');

    await shows(EURO_ROSE);
  });
});

describe('with the app closed', () => {
  beforeEach(async () => {
    await followDefaults();
    await quitApp();
  });

  it('keeps a job that outlives a swipe and a reboot', () => {
    expect(phone.job).toMatchObject({
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it('acceptance check 7: the job shows one push, and none 5 minutes later', async () => {
    await raise(backend.demo, 'EUR');
    await wakeClosedApp();
    expect(titles()).toEqual([EURO_ROSE]);
    expect(await unacknowledged()).toEqual([]);

    await backend.demo.advanceClock(5 * MINUTE);
    await raise(backend.demo, 'EUR');
    await backend.demo.advanceClock(15 * MINUTE);
    await wakeClosedApp();

    expect(titles()).toEqual([EURO_ROSE]);
    expect((await stored('alertChecks')).backgroundAt).toBeGreaterThan(0);
  });

  it('acceptance check 8: the job stops with the master switch, and a last run asks nothing', async () => {
    await setAppState('active');
    await renderApp();
    await switchAlerts(false);
    await quitApp();
    wire.calls = [];

    await raise(backend.demo, 'USD');
    await wakeClosedApp();

    expect([phone.job, titles(), wire.calls]).toEqual([null, [], []]);
  });

  it('replaces a currency in the tray with its newer alert', async () => {
    await raise(backend.demo, 'EUR');
    await wakeClosedApp();
    await backend.demo.advanceClock(15 * MINUTE);
    await raise(backend.demo, 'EUR');
    await raise(backend.demo, 'USD');
    await wakeClosedApp();

    expect(titles()).toEqual([EURO_ROSE, DOLLAR_ROSE, EURO_ROSE]);
    expect([...phone.tray.keys()]).toEqual(['rate-EUR', 'rate-USD']);
  });

  it('shows an alert once when its acknowledgement is lost', async () => {
    await raise(backend.demo, 'EUR');
    wire.losesRequest = call => call === 'post inbox ack';
    await wakeClosedApp();
    expect(await unacknowledged()).toHaveLength(1);

    wire.losesRequest = () => false;
    await wakeClosedApp();

    expect(titles()).toEqual([EURO_ROSE]);
    expect(await unacknowledged()).toEqual([]);
  });

  it('shows an alert once when the job and the opening app both get it', async () => {
    await raise(backend.demo, 'EUR');
    wire.losesRequest = call => call === 'post inbox ack';

    await setAppState('active');
    await Promise.all([runPeriodicJob('headless'), renderApp()]);

    await waitFor(async () => expect(await unacknowledged()).toEqual([]));
    expect(titles()).toEqual([EURO_ROSE]);
  });

  it.each([
    ['the permission is revoked', () => (phone.permission = phone.DENIED)],
    ['its channel is blocked', () => (phone.isChannelBlocked = true)],
    [
      'the tray fails',
      () => notifeeNative.displayNotification.mockRejectedValueOnce('failed'),
    ],
  ])('keeps an alert for later while %s', async (_, obstruct) => {
    await raise(backend.demo, 'EUR');
    obstruct();
    await wakeClosedApp();
    expect(titles()).toEqual([]);

    phone.permission = phone.AUTHORIZED;
    phone.isChannelBlocked = false;
    await wakeClosedApp();

    expect(titles()).toEqual([EURO_ROSE]);
  });

  it('finishes a job that has no network, or is out of time', async () => {
    wire.calls = [];
    await runPeriodicJob('headless', true);
    expect(wire.calls).toEqual([]);

    wire.losesRequest = () => true;
    await runPeriodicJob('headless');
    expect(wire.calls).toEqual(['post inbox']);
  });

  describe('a tap', () => {
    const route = () =>
      navigationRef.isReady() && navigationRef.getCurrentRoute();
    const opensEuro = () =>
      waitFor(() =>
        expect(route()).toMatchObject({
          name: 'BankRates',
          params: { currency: 'EUR' },
        }),
      );

    async function launch() {
      await setAppState('active');
      render(<App />);
    }

    beforeEach(async () => {
      await raise(backend.demo, 'EUR');
      await runPeriodicJob('headless');
    });

    it('opens that currency from a cold start', async () => {
      phone.launchedBy = phone.tray.get('rate-EUR');
      await launch();
      await opensEuro();
    });

    it('opens it when the tap arrives before any screen', async () => {
      await tapNotification(phone.tray.get('rate-EUR'), 'off screen');
      phone.launchedBy = null;
      await launch();
      await opensEuro();
    });

    it('opens it in the open app, and not again at the next launch', async () => {
      await launch();
      await screen.findAllByRole('tab');
      await act(() => tapNotification(phone.tray.get('rate-EUR'), 'on screen'));
      await opensEuro();

      await quitApp();
      await launch();
      await waitFor(() => expect(phone.launchedBy).toBeNull());
      await screen.findAllByRole('tab');
      expect(route().name).toBe('Settings');
    });
  });
});

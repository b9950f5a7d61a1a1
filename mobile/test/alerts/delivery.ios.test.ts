import { phone, runPeriodicJob, tapNotification } from './support/phone';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { setAppState } from '../support/renderApp';
import {
  followDefaults,
  MASTER_SWITCH,
  openAlertSettings,
  press,
  quitApp,
  raise,
  startFreshProcess,
  titles,
  unacknowledged,
  withPhone,
} from './support/steps';

const backend = withPhone();

it('shows an alert from a refresh that launches the app with no screen', async () => {
  await followDefaults();
  await quitApp();
  await raise(backend.demo, 'SAR');

  phone.job = null;
  startFreshProcess();
  await waitFor(() => expect(phone.job).not.toBeNull());
  await runPeriodicJob('event');

  expect(titles()).toEqual(['ارتفع الريال السعودي في بنك مصر']);
  expect(await unacknowledged()).toEqual([]);
});

it('catches up as soon as the app is back, and follows a tap', async () => {
  await followDefaults();
  await setAppState('background');
  await raise(backend.demo, 'EUR');
  expect(titles()).toEqual([]);

  await setAppState('active');
  await waitFor(() => expect(phone.tray.has('rate-EUR')).toBe(true));
  await act(() => tapNotification(phone.tray.get('rate-EUR'), 'off screen'));

  expect(navigationRef.getCurrentRoute().params).toEqual({ currency: 'EUR' });
});

it('says so while background refresh is off, and starts once it is on', async () => {
  phone.isRefreshAllowed = false;
  await followDefaults();
  await screen.findByText(/^تحديث التطبيقات في الخلفية متوقف/);
  expect(screen.queryByText('تنبيهات فورية')).toBeNull();
  expect(screen.queryByText('إعدادات البطارية')).toBeNull();

  await setAppState('background');
  phone.isRefreshAllowed = true;
  await setAppState('active');

  await waitFor(() => expect(phone.job).not.toBeNull());
  expect(screen.queryByText(/^تحديث التطبيقات في الخلفية/)).toBeNull();
});

it("offers the system's settings after a refusal", async () => {
  phone.answersPromptWith = phone.DENIED;
  await openAlertSettings();

  await press('switch', MASTER_SWITCH);
  await press('button', 'فتح الإعدادات');

  expect(Linking.openSettings).toHaveBeenCalled();
});

// What a user does with alerts on a phone, against a real backend.
import {
  endProcess,
  notifeeNative,
  phone,
  resetPhone,
  runPeriodicJob,
} from './phone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http } from '../../../src/api/client';
import { registerBackgroundTasks } from '../../../src/app/registerBackgroundTasks';
import { keepAwake } from '../../../src/platform/notifier';
import { renderApp, setAppState, withDemo } from '../../support/renderApp';

/** Call at the top of a file. Each test starts on a new phone. */
export function withPhone() {
  const backend = withDemo();
  beforeEach(() => {
    resetPhone();
    notifeeNative.requestPermission.mockClear();
    registerBackgroundTasks();
  });
  afterEach(() => keepAwake?.stop());
  return backend;
}

/** A process that the system started with no screen: only storage carries over. */
export function startFreshProcess() {
  const outside = [
    '@notifee/react-native',
    'react-native-background-fetch',
    '@react-native-async-storage/async-storage',
    '../../../src/api/client',
  ].map(name => [name, require(name)]);
  // React Native loads these on first use, which would make new ones too.
  const reactNative = require('react-native');
  const phoneParts = ['AppState', 'Platform'].map(name => [
    name,
    { value: reactNative[name] },
  ]);
  outside.push([
    'react-native',
    Object.create(reactNative, Object.fromEntries(phoneParts)),
  ]);
  endProcess();
  let tasks;
  let notifierModule;
  jest.isolateModules(() => {
    outside.forEach(([name, module]) => jest.doMock(name, () => module));
    tasks = require('../../../src/app/registerBackgroundTasks');
    notifierModule = require('../../../src/platform/notifier');
  });
  tasks.registerBackgroundTasks();
  return notifierModule;
}

export function wakeClosedApp() {
  startFreshProcess();
  return runPeriodicJob('headless');
}

export async function press(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const MASTER_SWITCH = /تنبيهات تغيّر الأسعار/;

export async function switchAlerts(checked: boolean) {
  await press('switch', MASTER_SWITCH);
  await screen.findByRole('switch', { name: MASTER_SWITCH, checked });
}

export async function openAlertSettings() {
  await renderApp();
  await press('tab', 'الإعدادات');
  await press('button', /^إعدادات التنبيهات/);
  await screen.findByText('هكذا يظهر التنبيه');
}

/** Leaves the app open on Notification settings, with its socket identified. */
export async function followDefaults() {
  await openAlertSettings();
  await switchAlerts(true);
  await screen.findByText(/^آخر فحص للتنبيهات/);
}

export async function saveForm() {
  await press('button', 'حفظ');
  await screen.findByText(/^تم (ال)?حفظ/);
}

export async function quitApp() {
  await setAppState('background');
  screen.unmount();
}

export async function raise(demo, currency: string) {
  const quotes = await demo.get('/quotes?bank=banque-misr');
  const { buy, sell } = quotes.find(each => each.currencyCode === currency);
  const up = (price: number) => Number((price + 0.01).toFixed(4));
  await demo.setQuote('banque-misr', currency, up(buy), up(sell));
}

/** The titles of the real alerts displayed so far. */
export function titles(): string[] {
  return phone.displayed
    .filter(({ id }) => id !== 'rate-test')
    .map(({ title }) => title);
}

/** Once a test alert has come through the server, so has anything else due. */
export async function settledTitles(): Promise<string[]> {
  phone.tray.delete('rate-test');
  await press('button', 'تنبيه تجريبي');
  await waitFor(() => expect(phone.tray.has('rate-test')).toBe(true));
  return titles();
}

export async function stored(key: string) {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? '{}').data;
}

/** What the server still holds for this installation to show. */
export async function unacknowledged() {
  const { deviceId, token } = await stored('alertInstallation');
  const { data } = await http.post(
    `/devices/${deviceId}/inbox`,
    { ack: [] },
    { headers: { Authorization: `Bearer ${token}` } },
  );
  return data.alerts;
}

/** Makes the stored token one that the server has never seen. */
export async function spoilToken() {
  const text = await AsyncStorage.getItem('alertInstallation');
  await AsyncStorage.setItem(
    'alertInstallation',
    text.replace('"token":"', '"token":"x'),
  );
}

/** Lists the app's `/devices` calls, and lets a test lose some on the way. */
export function watchCalls() {
  const wire = {
    calls: [] as string[],
    losesRequest: (_call: string) => false,
    losesReply: (_call: string) => false,
  };
  const nameOf = ({ method, url, data }) =>
    `${method} ${url.split('/').pop()}` +
    (/"ack":\["/.test(typeof data === 'string' ? data : JSON.stringify(data))
      ? ' ack'
      : '');
  beforeAll(() => {
    http.interceptors.request.use(request => {
      if (request.url.startsWith('/devices')) {
        wire.calls.push(nameOf(request));
        if (wire.losesRequest(nameOf(request))) {
          throw new Error('The request was lost');
        }
      }
      return request;
    });
    http.interceptors.response.use(reply => {
      if (wire.losesReply(nameOf(reply.config))) {
        throw new Error('The reply was lost');
      }
      return reply;
    });
  });
  beforeEach(() => {
    wire.calls = [];
    wire.losesRequest = wire.losesReply = () => false;
  });
  return wire;
}

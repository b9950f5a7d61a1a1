// A phone under the real JavaScript of notifee and background-fetch. Only their
// native halves are stood in for, following those libraries' published sources.
// Import it first, or after `android.ts`.
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

const DENIED = 0;
const AUTHORIZED = 1;
const NOT_DETERMINED = -1;
const PRESS = 1;
const NOTIFEE_EVENT = 'app.notifee.notification-event';
const NOTIFEE_SERVICE = 'app.notifee.foreground-service-headless-task';

function freshPhone() {
  return {
    /** Android reports a permission that was never asked for as denied. */
    permission: Platform.OS === 'android' ? DENIED : NOT_DETERMINED,
    answersPromptWith: AUTHORIZED,
    isChannelBlocked: false,
    isSavingBattery: true,
    isRefreshAllowed: true,
    /** Every alert ever displayed, and those in the tray now. */
    displayed: [],
    tray: new Map(),
    launchedBy: null,
    /** The foreground service's notification, while it runs. */
    service: null,
    /** The periodic job's configuration, while it is scheduled. */
    job: null,
  };
}

export const phone = { ...freshPhone(), DENIED, AUTHORIZED };

export function resetPhone() {
  Object.assign(phone, freshPhone());
}

const headlessTasks = new Map();
AppRegistry.registerHeadlessTask = (name, provider) =>
  headlessTasks.set(name, provider);
const runHeadless = (name: string, data: object) =>
  headlessTasks.get(name)()(data);

/** Nothing that the app registered for the periodic job survives this. */
export function endProcess() {
  headlessTasks.delete('BackgroundFetch');
  DeviceEventEmitter.removeAllListeners('fetch');
  phone.service = null;
}

export const notifeeNative = {
  ANDROID_API_LEVEL: 35,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => ({
    authorizationStatus: phone.permission,
  }),
  requestPermission: jest.fn(async () => {
    if (phone.permission !== AUTHORIZED) {
      phone.permission = phone.answersPromptWith;
    }
    return { authorizationStatus: phone.permission };
  }),
  isChannelBlocked: async () => phone.isChannelBlocked,
  createChannel: async () => {},
  displayNotification: jest.fn(async notification => {
    if (notification.android?.asForegroundService) {
      phone.service = notification;
      runHeadless(NOTIFEE_SERVICE, { notification });
    } else if (phone.permission === AUTHORIZED && !phone.isChannelBlocked) {
      phone.displayed.push(notification);
      phone.tray.set(notification.id, notification);
    }
  }),
  async getInitialNotification() {
    const notification = phone.launchedBy;
    phone.launchedBy = null;
    return notification && { notification };
  },
  async stopForegroundService() {
    phone.service = null;
  },
  isBatteryOptimizationEnabled: async () => phone.isSavingBattery,
  openNotificationSettings: jest.fn(async () => {}),
  openBatteryOptimizationSettings: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = notifeeNative;

let jobFinished = () => {};
const mockFetchNative = {
  addListener() {},
  removeListeners() {},
  async configure(config: object) {
    if (!phone.isRefreshAllowed) {
      throw new Error('1');
    }
    phone.job = config;
  },
  async stop() {
    phone.job = null;
  },
  status: async () => (phone.isRefreshAllowed ? 2 : 1),
  finish: () => jobFinished(),
};

jest.unmock('@notifee/react-native');
jest.unmock('react-native-background-fetch');
jest.mock(
  'react-native-background-fetch/src/NativeBackgroundFetch',
  () => mockFetchNative,
);

/** Resolves when the app tells the system that the job is finished. */
export function runPeriodicJob(as: 'headless' | 'event', timeout = false) {
  return new Promise<void>(resolve => {
    jobFinished = resolve;
    const event = { taskId: 'react-native-background-fetch', timeout };
    if (as === 'headless') {
      runHeadless('BackgroundFetch', event);
    } else {
      DeviceEventEmitter.emit('fetch', event);
    }
  });
}

/** On Android a tap is an event, and also waits as the initial notification. */
export async function tapNotification(
  notification: object,
  app: 'on screen' | 'off screen',
) {
  const event = { type: PRESS, detail: { notification } };
  if (Platform.OS === 'android') {
    phone.launchedBy = notification;
  }
  if (app === 'on screen') {
    DeviceEventEmitter.emit(NOTIFEE_EVENT, event);
  } else if (Platform.OS === 'android') {
    await runHeadless(NOTIFEE_EVENT, event);
  } else {
    DeviceEventEmitter.emit(`${NOTIFEE_EVENT}-background`, event);
  }
}

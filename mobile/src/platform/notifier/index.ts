// The only file that knows notifee, so that a successor can replace it here.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { isCurrencyCode, type CurrencyCode } from '@rates/contract';
import { AppState, Linking, Platform } from 'react-native';
import { INSTANT_ALERTS_AVAILABLE } from '../../config/instantAlerts';
import { t } from '../../i18n';
import { palette } from '../../theme';
import type { BatterySaver, KeepAwake, Notifier } from './types';

const ALERT_CHANNEL = 'rate-alerts';
const SERVICE_CHANNEL = 'instant-alerts';
const IS_ANDROID = Platform.OS === 'android';

const ANDROID_LOOK = {
  smallIcon: 'ic_notification',
  color: palette.gold,
  // Without this action a tap does not open the app.
  pressAction: { id: 'default' },
};

let tapHandler: ((currencyCode: CurrencyCode) => void) | null = null;
let waitingTap: CurrencyCode | null = null;
let lastTappedId: unknown;

function tapped(notification: Notification | undefined) {
  const { alertId, currencyCode } = notification?.data ?? {};
  // One tap can arrive twice: as an event and as the initial notification.
  if (
    typeof currencyCode !== 'string' ||
    !isCurrencyCode(currencyCode) ||
    alertId === lastTappedId
  ) {
    return;
  }
  lastTappedId = alertId;
  waitingTap = currencyCode;
  passTapOn();
}

function passTapOn() {
  if (tapHandler && waitingTap) {
    tapHandler(waitingTap);
    waitingTap = null;
  }
}

async function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    tapped(detail.notification);
  }
}

export const notifier: Notifier = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
      return 'unasked';
    }
    const blocked =
      authorizationStatus === AuthorizationStatus.DENIED ||
      (await notifee.isChannelBlocked(ALERT_CHANNEL));
    return blocked ? 'denied' : 'granted';
  },

  async askPermission() {
    await notifee.requestPermission();
    return notifier.permission();
  },

  onSettingsChange(handler) {
    const subscription = AppState.addEventListener('change', handler);
    return () => subscription.remove();
  },

  // notifee's own call does nothing on iOS.
  openSettings: () =>
    IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings(),

  async show({ alertId, slot, currencyCode, title, lines, at }) {
    await notifee.createChannel({
      id: ALERT_CHANNEL,
      name: t('alerts.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id: slot,
      title,
      // Android reads the text as HTML, in which a newline is a space.
      body: lines.join(IS_ANDROID ? ' · ' : '\n'),
      data: { alertId, currencyCode },
      android: {
        ...ANDROID_LOOK,
        channelId: ALERT_CHANNEL,
        importance: AndroidImportance.HIGH,
        visibility: AndroidVisibility.PUBLIC,
        style: { type: AndroidStyle.BIGTEXT, text: lines.join('<br>') },
        timestamp: at,
        showTimestamp: true,
      },
      ios: { sound: 'default' },
    });
  },

  onTap(handler) {
    tapHandler = handler;
    const stopListening = notifee.onForegroundEvent(handleEvent);
    passTapOn();
    notifee.getInitialNotification().then(
      initial => tapped(initial?.notification),
      () => {},
    );
    return () => {
      tapHandler = null;
      stopListening();
    };
  },

  catchBackgroundTaps: () => notifee.onBackgroundEvent(handleEvent),
};

let serviceWanted = false;
let endServiceWork: (() => void) | null = null;

const foregroundService: KeepAwake = {
  register(work) {
    // The service lasts as long as this promise is pending.
    notifee.registerForegroundService(
      () =>
        new Promise(resolve => {
          endServiceWork?.();
          if (!serviceWanted) {
            // It was switched off again while Android was starting it.
            resolve(notifee.stopForegroundService());
            return;
          }
          const endWork = work();
          endServiceWork = () => {
            endServiceWork = null;
            endWork();
            resolve();
          };
        }),
    );
  },

  async start() {
    serviceWanted = true;
    if (endServiceWork) {
      return;
    }
    await notifee.createChannel({
      id: SERVICE_CHANNEL,
      name: t('alerts.instant.title'),
      importance: AndroidImportance.LOW,
      badge: false,
    });
    await notifee.displayNotification({
      id: SERVICE_CHANNEL,
      title: t('alerts.instant.runningTitle'),
      body: t('alerts.instant.runningBody'),
      android: {
        ...ANDROID_LOOK,
        channelId: SERVICE_CHANNEL,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ],
        ongoing: true,
        autoCancel: false,
      },
    });
  },

  async stop() {
    serviceWanted = false;
    endServiceWork?.();
    await notifee.stopForegroundService();
  },
};

export const keepAwake: KeepAwake | null =
  IS_ANDROID && INSTANT_ALERTS_AVAILABLE ? foregroundService : null;

export const batterySaver: BatterySaver | null = IS_ANDROID
  ? {
      isOn: () => notifee.isBatteryOptimizationEnabled(),
      openSettings: () => notifee.openBatteryOptimizationSettings(),
    }
  : null;

import type { CurrencyCode } from '@rates/contract';
import type {
  BatterySaver,
  KeepAwake,
  Notifier,
  NotifyPermission,
} from './types';

let tapHandler: ((currencyCode: CurrencyCode) => void) | null = null;

function currentPermission(): NotifyPermission {
  // Android's browsers grant the permission, and then refuse the constructor.
  if (
    !('Notification' in window) ||
    !window.isSecureContext ||
    navigator.userAgent.includes('Android')
  ) {
    return 'unsupported';
  }
  const { permission } = Notification;
  return permission === 'default' ? 'unasked' : permission;
}

export const notifier: Notifier = {
  permission: async () => currentPermission(),

  async askPermission() {
    if (currentPermission() === 'unasked') {
      await Notification.requestPermission();
    }
    return currentPermission();
  },

  onSettingsChange(handler) {
    const watching = new AbortController();
    const options = { signal: watching.signal };
    window.addEventListener('focus', handler, options);
    navigator.permissions?.query({ name: 'notifications' }).then(
      status => status.addEventListener('change', handler, options),
      () => {},
    );
    return () => watching.abort();
  },

  openSettings: null,

  async show({ slot, currencyCode, title, lines }) {
    const options = {
      body: lines.join('\n'),
      tag: slot,
      // Without this, a replacement arrives in silence.
      renotify: true,
      dir: 'rtl',
      lang: 'ar',
    } as const;
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      tapHandler?.(currencyCode);
      notification.close();
    };
  },

  onTap(handler) {
    tapHandler = handler;
    return () => {
      tapHandler = null;
    };
  },

  catchBackgroundTaps() {},
};

export const keepAwake: KeepAwake | null = null;

export const batterySaver: BatterySaver | null = null;

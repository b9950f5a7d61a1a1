import type { AlertChoices, RateAlert } from '@rates/contract';
import type { AlertHandler, PushChannel } from './types';

interface LocalPushChannel extends PushChannel {
  deviceId: string | null;
  tags: AlertChoices | null;
  /** Resolves true if the app dealt with the alert. */
  emit(alert: RateAlert): Promise<boolean>;
}

/** Keeps its tags in memory, and delivers only what a test emits. */
export function createLocalPushChannel(): LocalPushChannel {
  const handlers = new Set<AlertHandler>();
  const channel: LocalPushChannel = {
    deviceId: null,
    tags: null,
    async register(deviceId) {
      channel.deviceId ??= deviceId;
    },
    async setTags(prefs) {
      channel.tags = prefs;
    },
    async clearTags() {
      channel.tags = null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async emit(alert) {
      const results = [...handlers].map(handler => handler(alert));
      return (await Promise.all(results)).includes(true);
    },
    listen: () => () => {},
    collect: async () => true,
    onChecked: () => () => {},
    async sendTest() {},
  };
  return channel;
}

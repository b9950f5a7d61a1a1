import { Platform } from 'react-native';
import { checkInBackground, listenForAlerts } from '../alerts/delivery';
import { backgroundPoll } from '../platform/backgroundPoll';
import { keepAwake, notifier } from '../platform/notifier';
import { alertsForm } from '../store/alertsSlice';
import { loadStored } from '../store/storage';

/** iOS has no headless task: a refresh launches the app and awaits a handler. */
async function awaitRefresh() {
  if ((await loadStored(alertsForm))?.enabled) {
    await backgroundPoll.start(checkInBackground);
  }
}

/** What the system may call with no screen. Runs as the bundle loads. */
export function registerBackgroundTasks(): void {
  notifier.catchBackgroundTaps();
  keepAwake?.register(() => listenForAlerts('own'));
  if (Platform.OS === 'ios') {
    // It fails only while refresh is off, which the settings screen says.
    awaitRefresh().catch(() => {});
  } else {
    backgroundPoll.registerHeadless(checkInBackground);
  }
}

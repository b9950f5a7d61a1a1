// Joins the channel to the tray. It needs no screen and no store, because
// Android runs it with neither.
import { batterySaver, keepAwake } from '../platform/notifier';
import { pushChannel } from '../platform/push';
import { alertsForm } from '../store/alertsSlice';
import { loadStored } from '../store/storage';
import { recordCheck } from './lastChecks';
import { showOnce } from './showOnce';

pushChannel.onMessage(showOnce);
pushChannel.onChecked(recordCheck);

export const listenForAlerts = pushChannel.listen;

/** Android does not restart a service that it killed. */
async function reviveInstantMode() {
  const prefs = await loadStored(alertsForm);
  // Starting one from the background is an error unless the app is exempt.
  if (prefs?.enabled && prefs.instant && !(await batterySaver?.isOn())) {
    await keepAwake?.start();
  }
}

/** The periodic job of a closed app. */
export async function checkInBackground(): Promise<void> {
  try {
    await pushChannel.collect();
  } finally {
    await reviveInstantMode();
  }
}

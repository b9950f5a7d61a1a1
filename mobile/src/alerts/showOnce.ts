// The one way into the tray, for the socket, the inbox and the background job.
import type { RateAlert } from '@rates/contract';
import { notifier } from '../platform/notifier';
import { takeTurns } from '../platform/takeTurns';
import { loadStored, saveStored } from '../store/storage';
import type { StoredForm } from '../store/storedForm';
import { alertText } from './alertText';

// The server repeats only each currency's last alert, so this is ample.
const IDS_KEPT = 200;

const shownForm: StoredForm<unknown[]> = {
  key: 'alertsShown',
  version: 1,
  lockstep: true,
  defaults: [],
  parse: (data, version) =>
    version === 1 && Array.isArray(data) ? data : null,
};

/**
 * Resolves true once the alert has been shown, now or earlier; only then may
 * it be acknowledged. Showing comes before recording, so a crash between the
 * two redraws the same tray entry and loses nothing.
 */
export function showOnce(alert: RateAlert): Promise<boolean> {
  return takeTurns(shownForm.key, async () => {
    const shown = await loadStored(shownForm);
    if (shown.includes(alert.id)) {
      return true;
    }
    if ((await notifier.permission()) !== 'granted') {
      return false;
    }
    await notifier.show({
      ...alertText(alert, Date.now()),
      alertId: alert.id,
      // A test must not push a real alert out of the tray.
      slot: `rate-${alert.reason === 'test' ? 'test' : alert.currencyCode}`,
      currencyCode: alert.currencyCode,
      at: Date.parse(alert.at),
    });
    await saveStored(shownForm, [...shown, alert.id].slice(-IDS_KEPT));
    return true;
  });
}

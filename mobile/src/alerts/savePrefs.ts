import { readDeviceId } from '../platform/deviceId';
import { pushChannel } from '../platform/push';
import { takeTurns } from '../platform/takeTurns';
import type { AppThunk } from '../store';
import {
  alertPrefsSaved,
  selectAlertPrefs,
  type AlertPrefs,
} from '../store/alertsSlice';
import { selectNow } from '../store/clockSlice';

const TURN = 'alertPrefs';

/** The server hears of a device only once its alerts are switched on. */
async function sendTags(prefs: AlertPrefs) {
  if (!prefs.enabled) {
    return pushChannel.clearTags();
  }
  await pushChannel.register(await readDeviceId());
  await pushChannel.setTags({
    enabled: true,
    currencies: prefs.currencies,
    bankIds: prefs.bankIds,
    quietStart: prefs.quietStart,
    quietEnd: prefs.quietEnd,
    minMovePercent: prefs.minMovePercent,
    catchUp: prefs.catchUp,
  });
}

/** Changes nothing on the phone unless the server took it, and says which. */
export function saveAlertPrefs(
  changes: Partial<AlertPrefs>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    takeTurns(TURN, async () => {
      const prefs = { ...selectAlertPrefs(getState()), ...changes };
      try {
        await sendTags(prefs);
      } catch {
        return false;
      }
      const updatedAt = new Date(selectNow(getState())).toISOString();
      dispatch(alertPrefsSaved({ ...prefs, updatedAt }));
      return true;
    });
}

/** Mends a save that the app did not live to finish. Usually it sends nothing. */
export function restoreTags(): AppThunk<Promise<void>> {
  return (_, getState) =>
    takeTurns(TURN, () => sendTags(selectAlertPrefs(getState())));
}

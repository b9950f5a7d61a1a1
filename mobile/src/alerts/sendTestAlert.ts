import { refusalStatus } from '../api/devices';
import { notifier } from '../platform/notifier';
import { pushChannel } from '../platform/push';

/** Asks the backend for a test alert, and names the outcome for the user. */
export async function sendTestAlert(alertsAreOn: boolean) {
  if (!alertsAreOn) {
    return 'needsAlerts';
  }
  try {
    if ((await notifier.askPermission()) !== 'granted') {
      return 'needsPermission';
    }
    await pushChannel.sendTest();
    return 'sent';
  } catch (error) {
    switch (refusalStatus(error)) {
      case 409:
        return 'noPrices';
      case 429:
        return 'tooMany';
      default:
        return 'failed';
    }
  }
}

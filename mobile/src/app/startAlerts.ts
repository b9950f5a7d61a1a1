// Keeps each way of delivery running exactly while the preferences ask for it.
import { Platform } from 'react-native';
import { checkInBackground, listenForAlerts } from '../alerts/delivery';
import { restoreTags } from '../alerts/savePrefs';
import { openBankRates } from '../navigation/navigationRef';
import { backgroundPoll } from '../platform/backgroundPoll';
import { whileInForeground } from '../platform/foreground';
import { keepAwake, notifier } from '../platform/notifier';
import type { AppStore } from '../store';
import { selectAlertPrefs, type AlertPrefs } from '../store/alertsSlice';

type Stop = () => void;

// Each of these is tried again whenever the app comes to the screen.
const retryLater = () => {};

/**
 * Runs `start` while the preferences meet `isWanted`. Background work outlives
 * the screen, so `switchOff` runs only when the user switches it off.
 */
function whileWanted(
  store: AppStore,
  isWanted: (prefs: AlertPrefs) => boolean,
  start: () => Stop,
  switchOff?: () => Promise<void>,
): Stop {
  let stop: Stop | undefined;
  const follow = () => {
    if (isWanted(selectAlertPrefs(store.getState()))) {
      stop ??= start();
    } else if (stop) {
      stop();
      stop = undefined;
      switchOff?.().catch(retryLater);
    }
  };
  const unsubscribe = store.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    stop?.();
  };
}

function onEachVisit(task: () => Promise<void>): Stop {
  return whileInForeground(() => {
    task().catch(retryLater);
    return () => {};
  });
}

function listenWhileOpen(): Stop {
  // A hidden tab is where a notification is of most use.
  return Platform.OS === 'web'
    ? listenForAlerts('own')
    : whileInForeground(() => listenForAlerts('shared'));
}

export function startAlerts(store: AppStore): Stop {
  const isOn = (prefs: AlertPrefs) => prefs.enabled;
  store.dispatch(restoreTags()).catch(retryLater);
  const stops = [
    notifier.onTap(openBankRates),
    whileWanted(store, isOn, listenWhileOpen),
    whileWanted(
      store,
      isOn,
      () => onEachVisit(() => backgroundPoll.start(checkInBackground)),
      backgroundPoll.stop,
    ),
    whileWanted(
      store,
      prefs => prefs.enabled && prefs.instant,
      () => onEachVisit(async () => keepAwake?.start()),
      keepAwake?.stop,
    ),
  ];
  return () => stops.forEach(stop => stop());
}

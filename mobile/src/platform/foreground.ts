import { AppState } from 'react-native';

/**
 * Runs `start` whenever the app is on screen, and the function that it returns
 * when the app leaves. iOS's "inactive", under a system dialog, is on screen.
 */
export function whileInForeground(start: () => () => void): () => void {
  let stop: (() => void) | undefined;
  const follow = (state: string) => {
    if (state === 'background') {
      stop?.();
      stop = undefined;
    } else {
      stop ??= start();
    }
  };
  const subscription = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => {
    subscription.remove();
    follow('background');
  };
}

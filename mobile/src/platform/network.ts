import NetInfo from '@react-native-community/netinfo';

// The library's own reachability check calls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports now, and again on each change, such as from Wi-Fi to mobile data. */
export function watchNetwork(listener: (up: boolean) => void): () => void {
  let last: string | undefined;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    // The library also reports each change of signal strength.
    const current = `${type} ${isConnected}`;
    if (current !== last) {
      last = current;
      listener(isConnected !== false);
    }
  });
}

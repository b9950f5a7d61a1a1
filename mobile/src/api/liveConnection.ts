// The one socket of an app that is on screen, shared by prices and alerts.
import type { ClientMessage } from '@rates/contract';
import {
  openLiveSocket,
  type LiveListener,
  type LiveSocket,
} from './liveSocket';

const listeners = new Set<LiveListener>();
let socket: LiveSocket | null = null;

export const liveConnection = {
  /** Lasts across connections. `onOpen` runs at once if one is open. */
  subscribe(listener: LiveListener): () => void {
    listeners.add(listener);
    if (socket?.isOpen()) {
      listener.onOpen?.();
    }
    return () => listeners.delete(listener);
  },
  isOpen: () => socket?.isOpen() ?? false,
  send: (message: ClientMessage) => socket?.send(message) ?? false,
  reconnect: () => socket?.reconnect(),
};

/** Returns the function that closes it. */
export function openLiveConnection(): () => void {
  const opened = openLiveSocket('/live', {
    onOpen: () => listeners.forEach(each => each.onOpen?.()),
    onMessage: message => listeners.forEach(each => each.onMessage?.(message)),
    onDown: () => listeners.forEach(each => each.onDown?.()),
  });
  socket = opened;
  return opened.close;
}

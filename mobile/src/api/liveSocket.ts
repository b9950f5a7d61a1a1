// A socket to /live that stays open until it is closed. A phone's WebSocket
// does not notice a dead link, so silence from the server counts as one.
import {
  HEARTBEAT_EVERY,
  MINUTE,
  SECOND,
  type ClientMessage,
  type ServerMessage,
} from '@rates/contract';
import { parseServerMessage } from '../sync/wireGuards';
import { REQUEST_TIMEOUT, serverUrl } from './client';

const SILENCE_LIMIT = 2 * HEARTBEAT_EVERY + 5 * SECOND;
const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = MINUTE;

export interface LiveListener {
  /** Called for each new connection. */
  onOpen?(): void;
  onMessage?(message: ServerMessage): void;
  /** Called when a connection is lost or an attempt fails. */
  onDown?(): void;
}

export interface LiveSocket {
  isOpen(): boolean;
  /** False, with nothing queued, when the socket is not open. */
  send(message: ClientMessage): boolean;
  /** Starts over without waiting, as after a change of network. */
  reconnect(): void;
  close(): void;
}

export function openLiveSocket(
  path: string,
  listener: LiveListener,
): LiveSocket {
  let socket: WebSocket | null = null;
  // The watchdog while there is a socket, and the retry while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  function after(delay: number, task: () => void) {
    clearTimeout(timer);
    timer = setTimeout(task, delay);
  }

  function discard() {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function retryLater() {
    discard();
    // The jitter spreads out the phones that a restarted server dropped.
    const longest = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures++);
    after(longest * (0.25 + 0.75 * Math.random()), connect);
    listener.onDown?.();
  }

  function connect() {
    discard();
    socket = new WebSocket(serverUrl(path).replace(/^http/, 'ws'));
    after(REQUEST_TIMEOUT, retryLater);
    let openedAt = 0;
    socket.onopen = () => {
      openedAt = Date.now();
      listener.onOpen?.();
    };
    socket.onmessage = ({ data }) => {
      // A server that accepts and then drops us has not recovered.
      if (Date.now() - openedAt > HEARTBEAT_EVERY / 2) {
        failures = 0;
      }
      after(SILENCE_LIMIT, retryLater);
      const message = parseServerMessage(data);
      if (message) {
        listener.onMessage?.(message);
      }
    };
    // An error is always followed by a close.
    socket.onerror = () => {};
    socket.onclose = retryLater;
  }

  const isOpen = () => socket?.readyState === WebSocket.OPEN;

  connect();
  return {
    isOpen,
    send(message) {
      if (isOpen()) {
        socket?.send(JSON.stringify(message));
      }
      return isOpen();
    },
    reconnect() {
      if (!closed) {
        failures = 0;
        connect();
      }
    },
    close() {
      closed = true;
      discard();
    },
  };
}

// Takes alerts from a socket, and from the inbox while the socket gives none.
import { MINUTE, type ServerMessage } from '@rates/contract';
import { liveConnection } from '../../api/liveConnection';
import {
  openLiveSocket,
  type LiveListener,
  type LiveSocket,
} from '../../api/liveSocket';
import { watchNetwork } from '../network';
import { asFollower } from './installation';
import type { SocketChoice } from './types';

const POLL_EVERY = MINUTE;
const FAILURES_BEFORE_BACK_OFF = 3;
const POLLS_SKIPPED_IN_BACK_OFF = 4;

interface Receiver {
  /** Resolves to the ids that may be acknowledged. */
  deliver(alerts: unknown[]): Promise<string[]>;
  /** Resolves true if nothing is left waiting. */
  collect(): Promise<boolean>;
  reportCheck(): Promise<void>;
}

type Link = Pick<LiveSocket, 'send' | 'close'>;

const LINKS: Record<SocketChoice, (listener: LiveListener) => Link> = {
  shared: listener => ({
    send: liveConnection.send,
    close: liveConnection.subscribe(listener),
  }),
  own(listener) {
    const socket = openLiveSocket('/live?prices=0', listener);
    let isFirstReport = true;
    const stopWatching = watchNetwork(up => {
      if (up && !isFirstReport) {
        socket.reconnect();
      }
      isFirstReport = false;
    });
    return {
      send: socket.send,
      close() {
        stopWatching();
        socket.close();
      },
    };
  },
};

export function listenOn(choice: SocketChoice, receiver: Receiver): () => void {
  let tokenSent: string | null = null;
  let isAnswered = false;
  let hasAsked = false;
  // A socket sends an alert once, so one that could not be shown needs a poll.
  let hasLeftovers = false;
  let failures = 0;
  let pollsToSkip = 0;

  /** Never repeats a token on one connection, so a refusal cannot loop. */
  async function identify() {
    const who = await asFollower(async identity => identity);
    if (who && who.token !== tokenSent) {
      const { deviceId, token } = who;
      isAnswered = false;
      tokenSent = link.send({ type: 'identify', deviceId, token })
        ? token
        : null;
    }
  }

  /** The inbox also renews a token that the socket refused. */
  async function check() {
    hasAsked = true;
    try {
      if (!isAnswered || hasLeftovers) {
        hasLeftovers = !(await receiver.collect());
      }
      await identify();
      failures = 0;
    } catch {
      if (++failures >= FAILURES_BEFORE_BACK_OFF) {
        pollsToSkip = POLLS_SKIPPED_IN_BACK_OFF;
      }
    }
  }

  async function receive(message: ServerMessage) {
    if (message.type === 'alerts') {
      isAnswered = hasAsked = true;
      const ids = await receiver.deliver(message.alerts);
      hasLeftovers ||= ids.length < message.alerts.length;
      if (ids.length > 0) {
        link.send({ type: 'ack', ids });
      }
    } else if (message.type === 'unauthorized') {
      isAnswered = false;
      await check();
    }
    if (isAnswered && message.type !== 'prices') {
      await receiver.reportCheck();
    }
  }

  function forgetConnection() {
    tokenSent = null;
    isAnswered = false;
  }

  const link = LINKS[choice]({
    onOpen() {
      forgetConnection();
      // The next poll tries again.
      identify().catch(() => {});
    },
    onMessage: receive,
    onDown() {
      forgetConnection();
      // Where sockets are blocked, do not wait a minute for the first answer.
      if (!hasAsked) {
        check();
      }
    },
  });

  const timer = setInterval(async () => {
    if (pollsToSkip > 0) {
      pollsToSkip -= 1;
    } else {
      await check();
    }
  }, POLL_EVERY);

  return () => {
    clearInterval(timer);
    link.close();
  };
}

// An installation that is in touch with this process, by socket or by a poll.
import { DAY, MAX_ACKS, type RateAlert } from '@rates/contract';
import { acknowledge, dueAlerts, nextWake, type Moment } from './dueAlerts';
import type { Installation, Update } from './types';

export interface Listener {
  /** The ids that it has been given; null until it has had an answer. */
  sent: string[] | null;
  answer(alerts: RateAlert[]): void;
  /** No installation has that device id and token. */
  refuse(): void;
  /**
   * Only a poll has this, and it is answered once. A socket stays until it
   * leaves, and is tried again when the database has failed.
   */
  fail?(error: unknown): void;
}

/** One pass over an installation. What arrives meanwhile waits for the next. */
export interface Turn {
  presence: Presence;
  listeners: readonly Listener[];
  acks: readonly string[];
  installation: Installation | undefined;
  edits: number;
  alerts: RateAlert[];
  /** What must be stored before the alerts are sent. */
  update: Update | null;
}

function unsent({ sent }: Listener, alerts: RateAlert[]): RateAlert[] {
  return sent ? alerts.filter(alert => !sent.includes(alert.id)) : alerts;
}

export function decide(turn: Turn, moment: Moment): void {
  const { installation, listeners } = turn;
  if (!installation) {
    return;
  }
  const { following } = installation;
  const acknowledged = acknowledge(installation.journal, turn.acks);
  const { alerts, journal } =
    listeners.length > 0
      ? dueAlerts({ following, journal: acknowledged }, moment)
      : { alerts: [], journal: acknowledged };
  turn.alerts = alerts;
  // Even a repeat is stored first: that proves this copy of the choices current.
  const mustStore =
    journal !== installation.journal ||
    moment.now - installation.seenAt >= DAY ||
    listeners.some(listener => unsent(listener, alerts).length > 0);
  if (mustStore) {
    const { key, revision } = installation;
    const next = {
      key,
      revision: revision + 1,
      following,
      journal,
      seenAt: moment.now,
    };
    turn.update = { installation: next, previous: installation.journal };
  }
}

export class Presence {
  /** Undefined when it has to be read again. */
  installation?: Installation;
  listeners: readonly Listener[] = [];
  wakeAt = Infinity;
  private acks: readonly string[] = [];
  private edits = 0;

  constructor(readonly key: string) {}

  get isIdle(): boolean {
    return this.listeners.length === 0 && this.acks.length === 0;
  }

  join(listener: Listener): void {
    this.listeners = [...this.listeners, listener];
    this.forget();
  }

  leave(listener: Listener): void {
    this.listeners = this.listeners.filter(other => other !== listener);
  }

  noteAcks(ids: readonly string[]): void {
    this.acks = [...this.acks, ...ids].slice(-MAX_ACKS);
  }

  forget(): void {
    this.installation = undefined;
    this.edits += 1;
  }

  beginTurn(): Turn {
    const { listeners, acks, installation, edits } = this;
    this.acks = [];
    return {
      presence: this,
      listeners,
      acks,
      installation,
      edits,
      alerts: [],
      update: null,
    };
  }

  /** The turn's write was lost, or may have been. */
  abandonTurn({ acks }: Turn): void {
    this.forget();
    this.noteAcks(acks);
  }

  /** A lost acknowledgement only repeats an id, which the app shows once. */
  failPolls(error: unknown): void {
    this.listeners.forEach(listener => listener.fail?.(error));
    this.listeners = this.listeners.filter(listener => !listener.fail);
    if (this.listeners.length === 0) {
      this.acks = [];
    }
  }

  endTurn(turn: Turn, now: number): void {
    const { alerts } = turn;
    const installation = turn.update?.installation ?? turn.installation;
    if (turn.edits === this.edits) {
      this.installation = installation;
    }
    this.wakeAt = installation ? nextWake(installation, now) : Infinity;
    for (const listener of turn.listeners) {
      if (!this.listeners.includes(listener)) {
        continue;
      }
      if (listener.fail || !installation) {
        this.leave(listener);
      }
      const news = unsent(listener, alerts);
      if (!installation) {
        listener.refuse();
      } else if (news.length > 0 || listener.sent === null) {
        listener.sent = alerts.map(alert => alert.id);
        listener.answer(news);
      }
    }
  }
}

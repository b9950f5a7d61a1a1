// What one person is promised about one currency, stated without the server's
// code and the other way round: a queue that is fed minute by minute. Times
// are minutes into the week, and a price is the buy side in ticks.
const GAP = 15;
const LIFE = 6 * 60;

export class PromisedAlerts {
  choices = null;
  queue = [];
  told = {};
  owedCatchUpAt = null;
  lastHandedAt = -Infinity;
  silentUntil = -Infinity;
  unacknowledged = null;

  /** `prices` is the live object of each bank's price. */
  constructor(
    readonly code,
    readonly prices,
    readonly wallClock,
  ) {}

  get followsCurrency() {
    const { enabled, currencies } = this.choices ?? {};
    return enabled && (this.code === 'USD' || currencies.includes(this.code));
  }

  follows(bank) {
    const { bankIds } = this.choices ?? {};
    return (
      this.followsCurrency && (bankIds.length === 0 || bankIds.includes(bank))
    );
  }

  isQuiet(minute) {
    const { quietStart: start, quietEnd: end } = this.choices;
    const time = this.wallClock[minute];
    return (
      start !== null &&
      (start < end ? time >= start && time < end : time >= start || time < end)
    );
  }

  save(choices) {
    this.choices = choices;
    this.queue = [];
    this.owedCatchUpAt = null;
    for (const [bank, price] of Object.entries(this.prices)) {
      const measures = choices.minMovePercent > 0 || choices.catchUp;
      this.told[bank] =
        measures && this.follows(bank) ? (this.told[bank] ?? price) : undefined;
    }
    if (!this.followsCurrency) {
      this.unacknowledged = null;
    }
  }

  minuteBegins(minute) {
    if (
      this.choices.catchUp &&
      (minute === this.silentUntil ||
        (this.isQuiet(minute - 1) && !this.isQuiet(minute)))
    ) {
      this.owedCatchUpAt = minute;
    }
  }

  priceChanges(minute, bank, from, to) {
    if (this.unacknowledged?.bank === bank) {
      this.unacknowledged = null;
    }
    if (
      this.follows(bank) &&
      minute >= this.silentUntil &&
      !this.isQuiet(minute)
    ) {
      this.queue.push({ minute, bank, from, to });
    }
  }

  movedBanks(minute) {
    const { minMovePercent } = this.choices;
    const owed = this.owedCatchUpAt;
    const catchingUp = owed !== null && minute - owed <= LIFE;
    const size = (from, to) => (Math.abs(to - from) * 100) / from;
    const enough = (from, to) =>
      from !== to && size(from, to) >= minMovePercent;
    return Object.entries(this.prices).flatMap(([bank, price]) => {
      const own = this.queue.filter(change => change.bank === bank);
      const from =
        minMovePercent > 0 || catchingUp ? this.told[bank] : own[0]?.from;
      const to = own.at(-1)?.to;
      const byChange = to && enough(from, to);
      const firstAt = byChange ? own[0].minute : owed;
      return from && (byChange || catchingUp) && enough(from, price)
        ? [{ bank, from, price, firstAt, size: size(from, price) }]
        : [];
    });
  }

  /** The alert that a phone in touch at this minute must be given, if any. */
  contact(minute) {
    const mayBeNew = this.queue.length > 0 || this.owedCatchUpAt !== null;
    if (!(mayBeNew || this.unacknowledged) || this.isQuiet(minute)) {
      return null;
    }
    if (mayBeNew && minute - this.lastHandedAt >= GAP) {
      this.queue = this.queue.filter(change => minute - change.minute <= LIFE);
      if (minute - this.owedCatchUpAt > LIFE) {
        this.owedCatchUpAt = null;
      }
      this.announce(minute, this.movedBanks(minute));
    }
    const alert = this.unacknowledged;
    return alert && minute - alert.minute < LIFE && this.follows(alert.bank)
      ? alert
      : null;
  }

  announce(minute, moved) {
    if (moved.length === 0) {
      this.queue = this.choices.minMovePercent > 0 ? this.queue : [];
      return;
    }
    const [largest] = moved.toSorted((a, b) => b.size - a.size);
    this.unacknowledged = { ...largest, minute, others: moved.length - 1 };
    this.lastHandedAt = minute;
    this.silentUntil = Math.min(...moved.map(move => move.firstAt)) + GAP;
    this.told = {};
    this.save(this.choices);
  }
}

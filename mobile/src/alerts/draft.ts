// The settings form while it is being edited, and its way to and from what is
// saved. The master switch is no part of it: that one saves at once.
import {
  choiceProblems,
  parseClockTime,
  type ChoiceProblem,
} from '@rates/contract';
import type { AlertPrefs } from '../store/alertsSlice';

type AlertSelection = Omit<AlertPrefs, 'enabled'>;

export interface AlertDraft extends AlertSelection {
  quiet: boolean;
  /** As typed, and kept while quiet hours are switched off. */
  quietStart: string;
  quietEnd: string;
}

export function draftOf(saved: AlertSelection): AlertDraft {
  return {
    ...saved,
    quiet: saved.quietStart !== null,
    quietStart: saved.quietStart ?? '23:00',
    quietEnd: saved.quietEnd ?? '07:00',
  };
}

/** A time that cannot be read stays as typed, for `draftProblems` to name. */
export function selectionOf(draft: AlertDraft): AlertSelection {
  const time = (typed: string) =>
    draft.quiet ? (parseClockTime(typed) ?? typed) : null;
  return {
    currencies: [...draft.currencies].sort(),
    bankIds: [...draft.bankIds].sort(),
    quietStart: time(draft.quietStart),
    quietEnd: time(draft.quietEnd),
    minMovePercent: draft.minMovePercent,
    catchUp: draft.catchUp,
    instant: draft.instant,
  };
}

export function draftProblems(draft: AlertDraft): ChoiceProblem[] {
  return choiceProblems(selectionOf(draft));
}

export function differsFrom(draft: AlertDraft, saved: AlertSelection): boolean {
  return (
    JSON.stringify(selectionOf(draft)) !==
    JSON.stringify(selectionOf(draftOf(saved)))
  );
}

export function withToggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}

/** How one value is kept on the phone. */
export interface StoredForm<T> {
  key: string;
  version: number;
  /** Set where browser tabs read and then write it under `takeTurns`. */
  lockstep?: true;
  /** Used when nothing is stored, or what is stored cannot be read. */
  defaults: T;
  /** Checks data that was written under `version`; null if it is damaged. */
  parse(data: unknown, version: number): T | null;
  /** What to write, where part of the value should not outlive the process. */
  keep?(value: T): unknown;
}

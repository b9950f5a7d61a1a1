export type FailureKind =
  /** A timeout, a 5xx or no connection. */
  | 'unreachable'
  /** The site or its firewall refuses us. */
  | 'blocked'
  /** Neither the known address nor the home page leads to a rates page. */
  | 'no-page'
  /** The page came, but holds no rates that can be read for certain. */
  | 'unreadable'
  /** The page is drawn by JavaScript and the machine has no Chromium. */
  | 'no-browser';

/** Why a source gave no reading. The message is for the operator. */
export class SourceError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.name = 'SourceError';
  }
}

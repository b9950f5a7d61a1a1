// Tells the failures worth looking elsewhere for from those that are not.
import { SourceError } from './sourceError';

/** The parser never came to a verdict, so the page may yet be the right one. */
export class ReadBreakdown extends SourceError {
  constructor(message: string) {
    super('unreadable', message);
  }
}

/** The site is up and willing, but this address gives no rates. */
export function isDeadEnd(failure: SourceError): boolean {
  return (
    failure.kind !== 'unreachable' &&
    failure.kind !== 'blocked' &&
    failure.retryAfterMs === undefined &&
    !(failure instanceof ReadBreakdown)
  );
}

/** The site wants no more requests for now. */
export function isRefusal(failure: SourceError): boolean {
  return failure.kind === 'blocked' || failure.retryAfterMs !== undefined;
}

/** The failure that tells the operator most: a missing page tells least. */
export function mostTelling(failures: SourceError[]): SourceError {
  return (
    failures.find(isRefusal) ??
    failures.find(failure => failure.kind !== 'no-page') ??
    new SourceError(
      'no-page',
      [...new Set(failures.map(failure => failure.message))].join('; '),
    )
  );
}

/** Gives a `SourceError` as a value. Any other error is a bug, and is thrown. */
export async function attempt<Result>(
  work: Promise<Result>,
): Promise<Result | SourceError> {
  try {
    return await work;
  } catch (error) {
    if (error instanceof SourceError) {
      return error;
    }
    throw error;
  }
}

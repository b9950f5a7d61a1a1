// The tasks of a reader thread. Each loads only the code that it needs.
import type { Outline } from './outline';
import { SourceError, type FailureKind } from './sourceError';
import type { PageReading, ReadHints, SourceId } from './types';

export interface PageBytes {
  body: Uint8Array;
  contentType?: string;
}

export interface ReadTask extends PageBytes, ReadHints {
  sourceId: SourceId;
}

/** An error loses its class between threads, so a refusal goes as data. */
export type ReadOutcome =
  | { reading: PageReading }
  | { refusal: { kind: FailureKind; message: string } };

export default async function read({
  body,
  ...options
}: ReadTask): Promise<ReadOutcome> {
  const { readPage } = await import('./reader');
  try {
    return { reading: readPage(body, options) };
  } catch (error) {
    if (error instanceof SourceError) {
      return { refusal: { kind: error.kind, message: error.message } };
    }
    throw error;
  }
}

export async function outline(page: PageBytes): Promise<Outline> {
  const { outlineOf } = await import('./outline');
  return outlineOf(page.body, page.contentType);
}

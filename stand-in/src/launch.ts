// What the stand-in's two commands share.
import { z } from 'zod';

const DEFAULT_PORT = 8001;

export function standInPort(): number {
  const port = z.coerce.number().int().min(0).max(65_535);
  const parsed = port.safeParse(process.env.STAND_IN_PORT || DEFAULT_PORT);
  if (!parsed.success) {
    throw new Error('STAND_IN_PORT must be a number from 0 to 65535.');
  }
  return parsed.data;
}

export type Undo = () => unknown;

/**
 * Runs `start`, then undoes its steps, last first, on SIGTERM, SIGINT or a
 * failure. A signal during start-up waits for the step under way.
 */
export async function runUntilStopped(
  start: (
    onStop: (undo: Undo) => void,
    stopped: Promise<void>,
  ) => Promise<void>,
): Promise<void> {
  const steps: Undo[] = [];
  const stopped = new Promise<void>(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  try {
    await start(undo => steps.unshift(undo), stopped);
    await stopped;
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
  for (const undo of steps) {
    await undo();
  }
}

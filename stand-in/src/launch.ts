// What the stand-in's two commands share.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { messageOf } from '../../backend/src/core/errors';
import type { StandInOptions } from './standIn';

const DEFAULT_PORT = 8001;

export function launchOptions(): StandInOptions {
  const { values: flags } = parseArgs({
    options: { still: { type: 'boolean' }, empty: { type: 'boolean' } },
  });
  const schema = z.coerce.number().int().min(0).max(65_535);
  const port = schema.safeParse(process.env.STAND_IN_PORT || DEFAULT_PORT);
  if (!port.success) {
    throw new Error('STAND_IN_PORT must be a number from 0 to 65535.');
  }
  return { ...flags, port: port.data };
}

export type OnStop = (undo: () => unknown) => void;

/**
 * Runs `start` and prints what it returns, then undoes its steps, last first,
 * on SIGTERM, SIGINT or a failure. A signal during start-up waits for it.
 */
export async function runUntilStopped(
  start: (onStop: OnStop) => Promise<string>,
): Promise<void> {
  const steps: (() => unknown)[] = [];
  const stopped = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  try {
    console.log(await start(undo => steps.unshift(undo)));
    await stopped;
  } catch (error) {
    console.error(messageOf(error));
    process.exitCode = 1;
  }
  for (const undo of steps) {
    await undo();
  }
}

const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs `job` once every earlier job of that name has ended. The open app and
 * its headless tasks share one JavaScript runtime, so this covers them all.
 */
export function takeTurns<Result>(
  name: string,
  job: () => Promise<Result>,
): Promise<Result> {
  const turn = Promise.resolve(lastInLine.get(name)).then(job, job);
  lastInLine.set(name, turn);
  return turn;
}

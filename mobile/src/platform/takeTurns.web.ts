/** Tabs share one storage, so they wait for each other too. */
export async function takeTurns<Result>(
  name: string,
  job: () => Promise<Result>,
): Promise<Result> {
  // Plain HTTP has no locks, but no notifications to keep in order either.
  return window.isSecureContext ? navigator.locks.request(name, job) : job();
}

// The periodic job of a closed app: JobScheduler on Android, app refresh on iOS.
import BackgroundFetch from 'react-native-background-fetch';

// Neither system allows less.
const EVERY_MINUTES = 15;

type Job = () => Promise<void>;

async function run(job: Job, taskId: string) {
  try {
    await job();
  } catch {
    // Nothing was acknowledged, so the next run finds it again.
  } finally {
    // Both systems give fewer runs to an app that leaves one unfinished.
    BackgroundFetch.finish(taskId);
  }
}

export const backgroundPoll = {
  /** Call as the bundle loads: Android starts it with no screen for this. */
  registerHeadless(job: Job): void {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : run(job, taskId),
    );
  },

  /** Rejects on iOS while Background App Refresh is switched off. */
  async start(job: Job): Promise<void> {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: EVERY_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      taskId => run(job, taskId),
      taskId => BackgroundFetch.finish(taskId),
    );
  },

  async stop(): Promise<void> {
    await BackgroundFetch.stop();
  },

  async isAllowed(): Promise<boolean> {
    const status = await BackgroundFetch.status();
    return status === BackgroundFetch.STATUS_AVAILABLE;
  },
};

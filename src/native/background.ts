import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../services/Device';

/** Android's JobInfo.getMinPeriodMillis(). iOS picks its own, longer, gaps. */
const SHORTEST_INTERVAL_MINUTES = 15;

/** Both systems run an app less often once it has left a task unfinished. */
async function runAndFinish(taskId: string, task: () => Promise<void>) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

export const background: BackgroundRefresh = {
  start: task =>
    BackgroundFetch.configure(
      {
        minimumFetchInterval: SHORTEST_INTERVAL_MINUTES,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      taskId => runAndFinish(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    ).then(
      () => 'available',
      // iOS rejects when Background App Refresh is off or restricted.
      () => 'denied',
    ),
  async stop() {
    await BackgroundFetch.stop();
  },
};

/** What Android runs, with no screen, after the app was closed or the phone restarted. */
export function registerHeadlessTask(task: () => Promise<void>) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) BackgroundFetch.finish(taskId);
    else await runAndFinish(taskId, task);
  });
}

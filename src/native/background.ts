import { AppState, Platform } from 'react-native';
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

const untilOnScreen = () =>
  new Promise<void>(resolve => {
    if (AppState.currentState === 'active') return resolve();
    const changes = AppState.addEventListener('change', state => {
      if (state !== 'active') return;
      changes.remove();
      resolve();
    });
  });

export const background: BackgroundRefresh = {
  async start(task) {
    // On Android, configuring cancels the job that is running, which may be the
    // one that launched the app. That job is scheduled already.
    if (Platform.OS === 'android') await untilOnScreen();
    return BackgroundFetch.configure(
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
    );
  },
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

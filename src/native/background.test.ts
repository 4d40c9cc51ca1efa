import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { background, registerHeadlessTask } from './background';

jest.mock('react-native', () => ({
  AppState: { addEventListener: jest.fn(() => ({ remove() {} })) },
  Platform: {},
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

afterEach(() => jest.clearAllMocks());

function start(platform, state) {
  Platform.OS = platform;
  AppState.currentState = state;
  return background.start(async () => {});
}

test('a launch by an Android job leaves that job alone until the app is on screen', async () => {
  const answer = start('android', 'background');
  await new Promise(setImmediate);
  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  const [, onChange] = AppState.addEventListener.mock.calls[0];
  onChange('active');
  expect(await answer).toBe('available');
});

test.each([
  ['android', 'active'],
  ['ios', 'background'],
])('%s starts at once when the app is %s', async (platform, state) => {
  expect(await start(platform, state)).toBe('available');
});

test('an iPhone with Background App Refresh off is told so', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('1'));
  expect(await start('ios', 'active')).toBe('denied');
});

test('a task that fails is still finished', async () => {
  registerHeadlessTask(() => Promise.reject(new Error('full')));
  const [run] = BackgroundFetch.registerHeadlessTask.mock.calls[0];
  await expect(run({ taskId: 'job', timeout: false })).rejects.toThrow('full');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('job');
});

import { files } from './files';
import { transfers } from './transfers';

const mockFetch = jest.fn();
const mockConfig = jest.fn(() => ({ fetch: mockFetch }));
jest.mock('react-native-blob-util', () => ({
  config: options => mockConfig(options),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
}));
jest.mock('./diskSpace', () => ({ reportingDiskFull: write => write }));
jest.mock('./files', () => ({
  files: {
    size: async path => (path === '/a' ? 10 : undefined),
    readText: async () => 'no',
    remove: jest.fn(),
  },
}));

afterEach(() => jest.clearAllMocks());

/** With no `info`, the server never answers. */
function answerWith(info) {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (info) resolve({ info: () => info, text: () => 'answer' });
  });
  const listen = jest.fn(() => task);
  mockFetch.mockReturnValue(
    Object.assign(task, { cancel, progress: listen, uploadProgress: listen }),
  );
  return task;
}

function download(info, signal = new AbortController().signal) {
  answerWith(info);
  return transfers.download({ url: '', headers: {}, path: '/a', signal });
}

describe('an upload', () => {
  const upload = overrides =>
    transfers.upload({
      url: '/backups/1',
      headers: { Authorization: 'Bearer t' },
      path: '/a',
      signal: new AbortController().signal,
      ...overrides,
    });

  test('streams the file, follows no redirect and gives any answer back', async () => {
    answerWith({ status: 401 });
    expect(await upload()).toEqual({ status: 401, body: 'answer' });
    expect(mockConfig).toHaveBeenCalledWith({ followRedirect: false });
    expect(mockFetch).toHaveBeenCalledWith(
      'PUT',
      '/backups/1',
      { Authorization: 'Bearer t', 'Transfer-Encoding': 'chunked' },
      'ReactNativeBlobUtil-file:///a',
    );
  });

  test('counts against the size on disk, since iOS gives a stream no total', async () => {
    const task = answerWith({ status: 200 });
    const onProgress = jest.fn();
    await upload({ onProgress });
    task.uploadProgress.mock.calls[0][0](4, -1);
    expect(onProgress).toHaveBeenCalledWith(4, 10);
  });

  test.each([
    ['a missing file', { path: '/gone' }, 'does not exist'],
    ['an earlier abort', { signal: AbortSignal.abort() }, 'aborted'],
  ])('sends nothing after %s', async (_, overrides, message) => {
    await expect(upload(overrides)).rejects.toMatchObject({
      message: expect.stringContaining(message),
    });
    expect(mockFetch).not.toHaveBeenCalled();
  });

  test('stops when it is aborted halfway', async () => {
    answerWith(undefined);
    const controller = new AbortController();
    const result = upload({ signal: controller.signal });
    await new Promise(setImmediate);
    controller.abort();
    await expect(result).rejects.toThrow('canceled');
  });
});

test('a whole download keeps its file', async () => {
  const headers = { 'content-length': '10' };
  expect(await download({ status: 200, headers })).toEqual({
    status: 200,
    body: '',
  });
  expect(files.remove).not.toHaveBeenCalled();
});

describe('no file is left', () => {
  afterEach(() => expect(files.remove).toHaveBeenCalledWith('/a'));

  test('by a refusal', async () => {
    expect(await download({ status: 403 })).toEqual({
      status: 403,
      body: 'no',
    });
  });

  test('by a download that did not fit', async () => {
    const headers = { 'Content-Length': '11' };
    await expect(download({ status: 200, headers })).rejects.toThrow(
      'diskFull',
    );
  });

  test('by an abort', async () => {
    const controller = new AbortController();
    const result = download(undefined, controller.signal);
    controller.abort();
    await expect(result).rejects.toThrow('canceled');
  });
});

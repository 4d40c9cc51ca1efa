import { files } from './files';
import { transfers } from './transfers';

const mockFetch = jest.fn();
jest.mock('react-native-blob-util', () => ({
  config: () => ({ fetch: mockFetch }),
}));
jest.mock('./diskSpace', () => ({ reportingDiskFull: write => write }));
jest.mock('./files', () => ({
  files: {
    size: async () => 10,
    readText: async () => 'no',
    remove: jest.fn(),
  },
}));

afterEach(() => jest.clearAllMocks());

/** With no `info`, the server never answers. */
function download(info, signal = new AbortController().signal) {
  let cancel;
  const task = new Promise((resolve, reject) => {
    cancel = () => reject(new Error('canceled'));
    if (info) resolve({ info: () => info });
  });
  mockFetch.mockReturnValue({
    progress: () => Object.assign(task, { cancel }),
  });
  return transfers.download({ url: '', headers: {}, path: '/a', signal });
}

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

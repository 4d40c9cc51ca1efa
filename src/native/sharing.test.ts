import { readDir } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { subHours } from 'date-fns/subHours';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { files } from './files';
import { createSharing } from './sharing';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readDir: jest.fn(async () => []),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  pick: jest.fn(),
}));
jest.mock('react-native', () => ({
  Linking: {
    addEventListener: jest.fn(),
    getInitialURL: jest.fn(async () => null),
  },
  Platform: {},
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock('./files', () => ({
  files: {
    cacheDir: '/cache',
    documentsDir: '/documents',
    copy: jest.fn(),
    list: jest.fn(async () => []),
    makeDir: jest.fn(),
    move: jest.fn(),
    remove: jest.fn(),
  },
}));

afterEach(() => jest.clearAllMocks());

function on(platform) {
  Platform.OS = platform;
  return createSharing();
}

describe('the share sheet', () => {
  const share = (name = 'a.vcf') =>
    on('android').shareFile({ path: '/documents/1.vcf', name }, 'Subject');

  test('gets a copy in the cache, under a name that survives the URL', async () => {
    expect(await share('家族 100% / #1.vcf')).toBe(true);
    const [original, copy] = files.copy.mock.calls[0];
    expect(original).toBe('/documents/1.vcf');
    expect(copy).toMatch(/^\/cache\/exchange\/[^/]+\/家族 100% +#1\.vcf$/);
    const { url } = Share.open.mock.calls[0][0];
    expect(decodeURIComponent(new URL(url).pathname)).toBe(copy);
  });

  test('can be closed without an error', async () => {
    Share.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true };
    });
    expect(await share()).toBe(false);
  });

  test('leaves its copies for a day', async () => {
    readDir.mockResolvedValueOnce([
      { path: '/old', mtime: subHours(new Date(), 26) },
      { path: '/recent', mtime: subHours(new Date(), 22) },
    ]);
    await share();
    expect(files.remove.mock.calls).toEqual([['/old']]);
  });
});

describe('the picker', () => {
  test.each([
    ['ios', 'file:///tmp/My%20team.vcf', 'move', '/tmp/My team.vcf'],
    ['android', 'content://files/7', 'copy', 'content://files/7'],
  ])('on %s brings the file into the cache', async (os, uri, how, source) => {
    pick.mockResolvedValueOnce([{ uri, name: 'My team.vcf' }]);
    const { name, path } = await on(os).pickFile();
    expect(name).toBe('My team.vcf');
    expect(path).toMatch(/^\/cache\//);
    expect(files[how]).toHaveBeenCalledWith(source, path);
  });

  test('tells a cancel from a failure', async () => {
    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await on('ios').pickFile()).toBeUndefined();
    const failure = { code: 'NULL_PRESENTER' };
    pick.mockRejectedValueOnce(failure);
    await expect(on('ios').pickFile()).rejects.toBe(failure);
  });
});

describe('a file from another app', () => {
  async function namesReceived(platform, laterUrls = []) {
    const received = [];
    on(platform).onFileOpened(file => received.push(file));
    await new Promise(setImmediate);
    const [, onUrl] = Linking.addEventListener.mock.calls[0];
    laterUrls.forEach(url => onUrl({ url }));
    return (await Promise.all(received)).map(file => file.name);
  }

  test('that launched an iPhone app is taken out of Inbox', async () => {
    const path = '/documents/Inbox/100% #1.vcf';
    files.list.mockResolvedValueOnce([{ path }]);
    expect(await namesReceived('ios')).toEqual(['100% #1.vcf']);
    expect(files.move).toHaveBeenCalledWith(path, expect.any(String));
  });

  test('reaches Android at launch and later', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('content://mail/Team.vcf');
    expect(await namesReceived('android', ['content://mail/7'])).toEqual([
      'Team.vcf',
      'contacts.vcf',
    ]);
  });

  test('cannot name one of our own files on Android', async () => {
    const own = 'file:///documents/1.vcf';
    expect(await namesReceived('android', [own])).toEqual([]);
  });
});

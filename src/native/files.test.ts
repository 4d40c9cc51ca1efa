import * as fs from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  exists: async path => path === '/taken',
  getFSInfo: jest.fn(),
  moveFile: jest.fn(),
  read: jest.fn(async () => 'AQI='),
  stat: async () => ({ size: 10 }),
  writeFile: jest.fn(),
}));

const PLENTY = 2 ** 32;

test.each([
  [new Error('write failed: ENOSPC'), PLENTY, 'diskFull'],
  [{ code: 'NSCocoaErrorDomain:640' }, PLENTY, 'diskFull'],
  [{ code: 'ENOENT' }, 1000, 'diskFull'],
  [{ code: 'ENOENT' }, PLENTY, 'ENOENT'],
])('%p with %d bytes free is %s', async (error, freeSpace, code) => {
  fs.writeFile.mockRejectedValueOnce(error);
  fs.getFSInfo.mockResolvedValue({ freeSpace });
  await expect(files.writeText('/a', 'é')).rejects.toMatchObject({ code });
});

test('a read never goes past the end of the file', async () => {
  expect([...(await files.readBytes('/a', 8, 64))]).toEqual([1, 2]);
  expect(await files.readBytes('/a', 10, 64)).toHaveLength(0);
  expect(fs.read.mock.calls).toEqual([['/a', 2, 8, 'base64']]);
});

test('a move never overwrites a file', async () => {
  await expect(files.move('/a', '/taken')).rejects.toThrow('exists');
  expect(fs.moveFile).not.toHaveBeenCalled();
});

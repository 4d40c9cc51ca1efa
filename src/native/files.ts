import * as fs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { Files } from '../services/Files';
import { freeBytes, reportingDiskFull } from './diskSpace';

// Text crosses as base64 either way. react-native-fs would encode it byte by
// byte in JavaScript, where @exodus/bytes uses Hermes's own encoder.
function putText(put: typeof fs.appendFile, path: string, text: string) {
  const bytes = utf8fromStringLoose(text);
  return reportingDiskFull(put(path, toBase64(bytes), 'base64'), bytes.length);
}

async function place(transfer: typeof fs.copyFile, from: string, to: string) {
  // iOS refuses to overwrite a file, but Android would.
  if (await fs.exists(to)) throw new Error(`${to} exists already.`);
  await reportingDiskFull(transfer(from, to));
}

export const files: Files = {
  documentsDir: fs.DocumentDirectoryPath,
  cacheDir: fs.CachesDirectoryPath,
  makeDir: path => reportingDiskFull(fs.mkdir(path)),
  async list(dir) {
    if (!(await fs.exists(dir))) return [];
    return (await fs.readDir(dir))
      .filter(entry => entry.isFile())
      .map(({ name, size }) => ({
        name,
        // iOS may spell an entry's own path /private/var where `dir` has /var.
        path: `${dir}/${name}`,
        sizeBytes: size,
      }));
  },
  size: async path =>
    (await fs.exists(path)) ? (await fs.stat(path)).size : undefined,
  writeText: (path, text) => putText(fs.writeFile, path, text),
  appendText: (path, text) => putText(fs.appendFile, path, text),
  readText: async path =>
    utf8toStringLoose(fromBase64(await fs.readFile(path, 'base64'))),
  async readBytes(path, offset, length) {
    // Android does not expect a read at the end, and to iOS a length of 0 means all.
    const available = Math.min(length, (await fs.stat(path)).size - offset);
    if (available <= 0) return new Uint8Array();
    return fromBase64(await fs.read(path, available, offset, 'base64'));
  },
  move: (from, to) => place(fs.moveFile, from, to),
  copy: (from, to) => place(fs.copyFile, from, to),
  async remove(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  },
  freeBytes,
};

import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { v4 as uuid } from 'uuid';
import { Problem } from '../../src/domain/problem';
import type { Files } from '../../src/services/Files';
import type { Disk } from './disk';

interface StoredFile {
  id: string;
  size: number;
}

const INDEX_KEY = 'files/index';
const BLOCK_BYTES = 32 * 1024;
export const ROOMY_PHONE_BYTES = 20e9;

/** The blocks that hold a stretch of a file. */
function blocksOf({ id }: StoredFile, from: number, to: number) {
  const blocks = [];
  for (let at = from; at < to;) {
    const start = at - (at % BLOCK_BYTES);
    const end = Math.min(start + BLOCK_BYTES, to);
    blocks.push({ key: `files/${id}/${start}`, start, at, end });
    at = end;
  }
  return blocks;
}

export type StandInFiles = ReturnType<typeof createStandInFiles>;

/**
 * Files lie in blocks on the disk, so a large one takes no room on the heap, and
 * an append takes as long at its end as at its start.
 */
export function createStandInFiles(disk: Disk) {
  const opened = disk
    .get<[string, StoredFile][]>(INDEX_KEY)
    .then(entries => new Map(entries));
  let free = ROOMY_PHONE_BYTES;

  const readBlock = async (key: string) => (await disk.get<Uint8Array>(key))!;

  async function fileAt(path: string) {
    const file = (await opened).get(path);
    if (!file) throw new Error(`ENOENT: ${path}`);
    return file;
  }

  async function mustBeNew(path: string) {
    if ((await opened).has(path)) throw new Error(`EEXIST: ${path}`);
  }

  /** Like a real disk, it keeps the part that fitted. */
  async function appendBytes(path: string, bytes: Uint8Array) {
    const index = await opened;
    const file = index.get(path) ?? { id: uuid(), size: 0 };
    const fitting = Math.min(bytes.length, free);
    const size = file.size + fitting;
    free -= fitting;
    const entries: [string, unknown][] = [];
    for (const { key, start, at, end } of blocksOf(file, file.size, size)) {
      const block = new Uint8Array(end - start);
      if (at > start) block.set(await readBlock(key));
      block.set(bytes.subarray(at - file.size, end - file.size), at - start);
      entries.push([key, block]);
    }
    index.set(path, { ...file, size });
    await disk.setMany([...entries, [INDEX_KEY, [...index]]]);
    if (fitting < bytes.length) throw new Problem('diskFull');
  }

  const files: Files = {
    documentsDir: '/documents',
    cacheDir: '/cache',
    makeDir: async () => {},
    freeBytes: async () => free,

    list: async dir =>
      [...(await opened)]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === dir)
        .map(([path, { size }]) => ({
          name: path.slice(dir.length + 1),
          path,
          sizeBytes: size,
        })),

    size: async path => (await opened).get(path)?.size,

    async writeText(path, text) {
      await files.remove(path);
      await files.appendText(path, text);
    },

    appendText: (path, text) => appendBytes(path, utf8fromStringLoose(text)),

    readText: async path =>
      utf8toStringLoose(await files.readBytes(path, 0, Infinity)),

    async readBytes(path, offset, length) {
      const file = await fileAt(path);
      const last = Math.min(offset + length, file.size);
      const bytes = new Uint8Array(Math.max(0, last - offset));
      await Promise.all(
        blocksOf(file, offset, last).map(async ({ key, start, at, end }) => {
          const block = await readBlock(key);
          bytes.set(block.subarray(at - start, end - start), at - offset);
        }),
      );
      return bytes;
    },

    async move(from, to) {
      await mustBeNew(to);
      const index = await opened;
      index.set(to, await fileAt(from)).delete(from);
      await disk.setMany([[INDEX_KEY, [...index]]]);
    },

    async copy(from, to) {
      await mustBeNew(to);
      await appendBytes(to, await files.readBytes(from, 0, Infinity));
    },

    async remove(target) {
      const index = await opened;
      const removed = [...index].filter(
        ([path]) => path === target || path.startsWith(`${target}/`),
      );
      for (const [path, { size }] of removed) {
        index.delete(path);
        free += size;
      }
      await disk.setMany([[INDEX_KEY, [...index]]]);
      const blocks = removed.flatMap(([, file]) =>
        blocksOf(file, 0, file.size),
      );
      await disk.removeMany(blocks.map(block => block.key));
    },
  };

  return Object.assign(files, {
    appendBytes,
    setFreeBytes(bytes: number) {
      free = bytes;
    },
  });
}

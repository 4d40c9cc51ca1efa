import { v4 as uuid } from 'uuid';
import { Problem } from '../../src/domain/problem';
import type { Files } from '../../src/services/Files';
import type { Disk } from './disk';

interface Chunk {
  key: string;
  size: number;
}

const INDEX_KEY = 'files';
export const ROOMY_PHONE_BYTES = 20e9;

const sizeOf = (chunks: readonly Chunk[]) =>
  chunks.reduce((sum, chunk) => sum + chunk.size, 0);

export type StandInFiles = ReturnType<typeof createStandInFiles>;

/** Each write is a chunk on the disk, so a large file takes no room on the heap. */
export function createStandInFiles(disk: Disk) {
  const opened = disk
    .get<[string, Chunk[]][]>(INDEX_KEY)
    .then(entries => new Map(entries));
  let free = ROOMY_PHONE_BYTES;

  async function chunksOf(path: string) {
    const chunks = (await opened).get(path);
    if (!chunks) throw new Error(`ENOENT: ${path}`);
    return chunks;
  }

  async function mustBeNew(path: string) {
    if ((await opened).has(path)) throw new Error(`EEXIST: ${path}`);
  }

  /** Like a real disk, it keeps the part that fitted. */
  async function appendBytes(path: string, bytes: Uint8Array) {
    const index = await opened;
    const kept = bytes.length > free ? bytes.slice(0, free) : bytes;
    const chunk = { key: `chunk/${uuid()}`, size: kept.length };
    free -= chunk.size;
    index.set(path, [...(index.get(path) ?? []), chunk]);
    await disk.setMany([
      [chunk.key, kept],
      [INDEX_KEY, [...index]],
    ]);
    if (kept !== bytes) throw new Problem('diskFull');
  }

  const files: Files = {
    documentsDir: '/documents',
    cacheDir: '/cache',
    makeDir: async () => {},
    freeBytes: async () => free,

    list: async dir =>
      [...(await opened)]
        .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === dir)
        .map(([path, chunks]) => ({
          name: path.slice(dir.length + 1),
          path,
          sizeBytes: sizeOf(chunks),
        })),

    async size(path) {
      const chunks = (await opened).get(path);
      return chunks && sizeOf(chunks);
    },

    async writeText(path, text) {
      await files.remove(path);
      await files.appendText(path, text);
    },

    appendText: (path, text) =>
      appendBytes(path, new TextEncoder().encode(text)),

    readText: async path =>
      new TextDecoder().decode(await files.readBytes(path, 0, Infinity)),

    async readBytes(path, offset, length) {
      const chunks = await chunksOf(path);
      const end = Math.min(offset + length, sizeOf(chunks));
      const bytes = new Uint8Array(Math.max(0, end - offset));
      let start = 0;
      for (const { key, size } of chunks) {
        if (start < end && start + size > offset) {
          const chunk = (await disk.get<Uint8Array>(key))!;
          const from = Math.max(0, offset - start);
          bytes.set(chunk.subarray(from, end - start), start + from - offset);
        }
        start += size;
      }
      return bytes;
    },

    async move(from, to) {
      await mustBeNew(to);
      const index = await opened;
      index.set(to, await chunksOf(from)).delete(from);
      await disk.setMany([[INDEX_KEY, [...index]]]);
    },

    async copy(from, to) {
      await mustBeNew(to);
      for (const { key } of await chunksOf(from)) {
        await appendBytes(to, (await disk.get<Uint8Array>(key))!);
      }
    },

    async remove(target) {
      const index = await opened;
      const removed = [...index].filter(
        ([path]) => path === target || path.startsWith(`${target}/`),
      );
      const chunks = removed.flatMap(([, fileChunks]) => fileChunks);
      for (const [path] of removed) index.delete(path);
      free += sizeOf(chunks);
      await disk.setMany([[INDEX_KEY, [...index]]]);
      await disk.removeMany(chunks.map(chunk => chunk.key));
    },
  };

  return Object.assign(files, {
    appendBytes,
    setFreeBytes(bytes: number) {
      free = bytes;
    },
  });
}

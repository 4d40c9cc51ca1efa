import { v4 as uuid } from 'uuid';
import type { NamedFile, Sharing } from '../../src/services/Sharing';
import type { StandInFiles } from './files';
import type { System } from './system';

const COPY_CHUNK_BYTES = 1024 * 1024;

/** The share sheet, the document picker and "Open with Tidykin". */
export function createStandInSharing(
  files: StandInFiles,
  system: System,
  chooseFile?: () => Promise<File | undefined>,
) {
  const openers = new Set<(file: Promise<NamedFile>) => void>();
  const picks: File[] = [];

  async function receive(file: File): Promise<NamedFile> {
    const path = `${files.cacheDir}/${uuid()}.vcf`;
    await files.writeText(path, '');
    for (let start = 0; start < file.size; start += COPY_CHUNK_BYTES) {
      const part = file.slice(start, start + COPY_CHUNK_BYTES);
      await files.appendBytes(path, new Uint8Array(await part.arrayBuffer()));
    }
    return { path, name: file.name };
  }

  const sharing: Sharing = {
    async shareFile({ path, name }, subject) {
      const copy = `/shared/${uuid()}`;
      await files.copy(path, copy);
      system.handOff({ kind: 'share', file: { path: copy, name }, subject });
      return true;
    },
    async pickFile() {
      const file = picks.shift() ?? (await chooseFile?.());
      return file && receive(file);
    },
    onFileOpened(listener) {
      openers.add(listener);
      return () => openers.delete(listener);
    },
  };

  return Object.assign(sharing, {
    receive,
    /** What the user will choose the next time the picker opens. */
    willPick: (file: File) => void picks.push(file),
    openWithTidykin: (file: File) =>
      openers.forEach(open => open(receive(file))),
  });
}

import { TextDecoder } from '@exodus/bytes/encoding.js';
import {
  addEntry,
  emptyJournal,
  type BatchFacts,
  type Journal,
  type JournalEntry,
} from '../domain/batches/journal';
import type { Files } from '../services/Files';
import { createPacer } from '../services/pacing';
import { journalLineSchema } from './journalSchema';

const EXTENSION = '.jsonl';
const READ_BYTES = 256 * 1024;
// A line with only a summary is far shorter than this.
const TAIL_BYTES = 4096;

export type OpenJournal = ReturnType<ReturnType<typeof journalFolder>['begin']>;

function parseLine(line: string) {
  try {
    return journalLineSchema.parse(JSON.parse(line));
  } catch {
    return undefined;
  }
}

/** For each batch, a file of lines that only grows, and a folder of photos. */
export function journalFolder(files: Files) {
  const dir = `${files.documentsDir}/journals`;
  const pathOf = (id: string) => `${dir}/${id}${EXTENSION}`;
  const photosOf = (id: string) => `${dir}/${id}`;

  function opened(journal: Journal, saved: number, unsaved: JournalEntry[]) {
    const { id } = journal.batch;
    const photoPath = (recordId: string) =>
      `${photosOf(id)}/${recordId.replace(/[^\w-]/g, '_')}.base64`;

    async function save() {
      if (unsaved.length === 0) return;
      if (saved === 0) await files.makeDir(photosOf(id));
      // The break comes first, to end a line that a kill or a full disk has torn.
      const line = JSON.stringify({ at: saved, entries: unsaved });
      await files.appendText(pathOf(id), `\n${line}`);
      saved += unsaved.splice(0).length;
    }

    return {
      journal,
      add(entry: JournalEntry) {
        addEntry(journal, entry);
        unsaved.push(entry);
      },
      save,
      async savePhoto(recordId: string, base64: string) {
        // Photos without a journal would never be cleared away.
        if (saved === 0) await save();
        await files.writeText(photoPath(recordId), base64);
      },
      readPhoto: (recordId: string) => files.readText(photoPath(recordId)),
    };
  }

  async function readLines(path: string, onLine: (line: string) => void) {
    const size = (await files.size(path)) ?? 0;
    const decoder = new TextDecoder();
    const pace = createPacer();
    let rest = '';
    for (let offset = 0; offset < size; offset += READ_BYTES) {
      const bytes = await files.readBytes(path, offset, READ_BYTES);
      const text = rest + decoder.decode(bytes, { stream: true });
      const lines = text.split('\n');
      rest = lines.pop() ?? '';
      for (const line of lines) {
        onLine(line);
        await pace();
      }
    }
    onLine(rest);
  }

  async function remove(id: string) {
    await files.remove(photosOf(id));
    await files.remove(pathOf(id));
  }

  return {
    remove,

    begin: (batch: BatchFacts, groupIds: string[]) =>
      opened(emptyJournal(batch, groupIds), 0, [
        { type: 'start', version: 1, batch, groupIds },
      ]),

    /** Each journal's id and summary. One that was interrupted has no summary. */
    async list() {
      const listed = [];
      for (const { name, path, sizeBytes } of await files.list(dir)) {
        if (!name.endsWith(EXTENSION)) continue;
        const offset = Math.max(0, sizeBytes - TAIL_BYTES);
        const bytes = await files.readBytes(path, offset, TAIL_BYTES);
        const tail = new TextDecoder().decode(bytes);
        const last = parseLine(tail.slice(tail.lastIndexOf('\n') + 1));
        const entry = last?.entries.at(-1);
        listed.push({
          id: name.slice(0, -EXTENSION.length),
          summary: entry?.type === 'summary' ? entry.summary : undefined,
        });
      }
      return listed;
    },

    /**
     * Nothing was done on the word of a torn line, so it is passed over. A journal
     * that lacks a line which once was whole is damaged, and is set aside.
     */
    async open(id: string) {
      const entries: JournalEntry[] = [];
      let lineCount = 0;
      let hasGap = false;
      await readLines(pathOf(id), text => {
        if (text !== '') lineCount++;
        const line = parseLine(text);
        if (!line) return;
        hasGap ||= line.at > entries.length;
        entries.splice(line.at, Infinity, ...line.entries);
      });
      const start = entries.at(0);
      if (!start && lineCount <= 1) {
        await remove(id);
        return 'empty';
      }
      if (hasGap || start?.type !== 'start') {
        await files.move(pathOf(id), `${pathOf(id)}.damaged`);
        return 'damaged';
      }
      const journal = emptyJournal(start.batch, start.groupIds);
      for (const entry of entries) addEntry(journal, entry);
      return opened(journal, entries.length, []);
    },
  };
}

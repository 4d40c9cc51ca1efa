import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Disk } from './disk';

/** A file for each value, so that photos and backups take no memory. */
export function createFolderDisk(folder: string): Disk {
  const pathOf = (key: string) => join(folder, encodeURIComponent(key));
  return {
    get: async key =>
      existsSync(pathOf(key))
        ? deserialize(readFileSync(pathOf(key)))
        : undefined,
    async setMany(entries) {
      for (const [key, value] of entries) {
        writeFileSync(pathOf(key), serialize(value));
      }
    },
    async removeMany(keys) {
      for (const key of keys) rmSync(pathOf(key), { force: true });
    },
  };
}

import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { Card } from '../domain/contact/types';
import type { Backup } from '../repositories/backupCatalog';
import { mapPaced } from '../services/pacing';
import {
  compareWithToday,
  readSavedCards,
  type CurrentCard,
  type SavedCard,
} from '../usecases/backups/openBackup';
import { listInOrder } from '../usecases/search/indexCards';
import { LOCAL_READ } from './localRead';
import { useBook, useCore, useSetting } from './useCore';
import { useLocale } from './useLocale';
import { useProgress } from './useProgress';

export const BACKUP_PARTS = ['all', 'deleted', 'changed', 'added'] as const;

export type BackupPart = (typeof BACKUP_PARTS)[number];

/** Someone in a backup (`saved`), or someone added since (`current`). */
export interface BackupPerson extends Card {
  id: string;
  saved?: SavedCard;
  current?: CurrentCard;
}

/** A backup's people in A–Z order, and then how they differ from today's. */
export function useBackupContents(backup: Backup) {
  const core = useCore();
  const order = {
    language: useLocale().language,
    sortBy: useSetting('sortBy'),
  };
  const [progress, setProgress] = useProgress();

  const file = useQuery({
    ...LOCAL_READ,
    queryKey: ['backupPeople', backup.id, order],
    async queryFn({ signal }) {
      const job = { signal, onProgress: setProgress };
      const cards = await readSavedCards(core, backup, job);
      const people = await mapPaced(cards, saved => ({
        ...saved.card,
        id: String(saved.position),
        saved,
      }));
      return { cards, people: (await listInOrder(people, order)).cards };
    },
  });

  const contents = file.data;
  const changes = useQuery({
    ...LOCAL_READ,
    queryKey: ['backupChanges', backup.id, order],
    queryFn: !contents
      ? skipToken
      : async ({ signal }) => {
          const found = await compareWithToday(core, contents.cards, signal);
          const gone = new Set<SavedCard | undefined>(found.deleted);
          const changedTo = new Map<SavedCard | undefined, CurrentCard>(
            found.changed.map(({ was, now }) => [was, now]),
          );
          const added = await mapPaced(found.added, current => ({
            ...current.contact,
            current,
          }));
          return {
            deleted: contents.people.filter(({ saved }) => gone.has(saved)),
            changed: contents.people.filter(({ saved }) =>
              changedTo.has(saved),
            ),
            added: (await listInOrder(added, order)).cards,
            gone,
            changedTo,
          };
        },
  });

  // Coming back from a restore, the people brought back are no longer deleted.
  const contacts = useBook(book => book.contacts);
  const isFocused = useIsFocused();
  const compareAgain = useEffectEvent(() => contents && changes.refetch());
  useEffect(() => {
    if (isFocused) compareAgain();
  }, [contacts, isFocused]);

  const since = changes.data;
  return {
    progress,
    file,
    changes,
    peopleIn: (part: BackupPart): readonly BackupPerson[] | undefined =>
      part === 'all' ? contents?.people : since?.[part],

    /** What has become of someone, if anything. */
    fateOf({ saved, current }: BackupPerson): Fate {
      if (current) return { part: 'added', now: current };
      if (since?.gone.has(saved)) return { part: 'deleted', was: saved };
      const now = since?.changedTo.get(saved);
      return { part: now && 'changed', was: saved, now };
    },
  };
}

export interface Fate {
  part?: Exclude<BackupPart, 'all'>;
  was?: SavedCard;
  now?: CurrentCard;
}

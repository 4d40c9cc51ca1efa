import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useStore } from 'zustand';
import type { Progress } from '../services/pacing';
import {
  openRestoreFile,
  type RestoreSource,
} from '../usecases/restore/openRestoreFile';
import { previewRestore } from '../usecases/restore/previewRestore';
import { LOCAL_READ } from './localRead';
import { useBook, useCore } from './useCore';

/** Reads a file once, and matches it again whenever the address book changes. */
export function useRestorePreview(source: RestoreSource) {
  const core = useCore();
  const screen = useId();
  const [reading, setReading] = useState<Progress>();
  const [matching, setMatching] = useState<Progress>();

  const file = useQuery({
    ...LOCAL_READ,
    queryKey: ['restoreFile', screen],
    queryFn: ({ signal }) =>
      openRestoreFile(core, source, { signal, onProgress: setReading }),
  });
  const cards = file.data?.cards;
  const match = useQuery({
    ...LOCAL_READ,
    queryKey: ['restorePreview', screen],
    queryFn: !cards
      ? skipToken
      : ({ signal }) =>
          previewRestore(core, cards, { signal, onProgress: setMatching }),
  });

  // A new phone's accounts may still be syncing in the very people of the file.
  const contacts = useBook(book => book.contacts);
  const isCurrent = match.data?.contacts === contacts;
  const isFocused = useIsFocused();
  const isWriting = useStore(core.batches.display, shown => !!shown.running);
  const isIdle = match.isSuccess && !match.isFetching && !isWriting;
  const { refetch } = match;
  useEffect(() => {
    if (isFocused && isIdle && !isCurrent) refetch();
  }, [contacts, isCurrent, isFocused, isIdle, refetch]);

  return {
    file: file.data,
    preview: match.data,
    isCurrent,
    progress: cards ? matching : reading,
    failed: [file, match].find(query => query.isError),
  };
}

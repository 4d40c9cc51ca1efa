import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useId } from 'react';
import { useStore } from 'zustand';
import {
  openRestoreFile,
  type RestoreSource,
} from '../usecases/restore/openRestoreFile';
import { previewRestore } from '../usecases/restore/previewRestore';
import { LOCAL_READ } from './localRead';
import { useBook, useCore } from './useCore';
import { useProgress } from './useProgress';

/** Reads a file once, and matches it again whenever the address book changes. */
export function useRestorePreview(source: RestoreSource) {
  const core = useCore();
  const screen = useId();
  const [reading, setReading] = useProgress();
  const [matching, setMatching] = useProgress();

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

  // A preview is much to draw, so that is done in slices.
  const preview = useDeferredValue(match.data);
  return {
    file: file.data,
    preview,
    progress: cards ? matching : reading,
    failed: [file, match].find(query => query.isError),
  };
}

import { useMemo } from 'react';
import type {
  Doubtful,
  FileCard,
  Present,
} from '../../../domain/restore/types';
import type { Previewed } from '../../../hooks/useRestoreReview';

export type Part = 'missing' | 'present' | 'doubtful' | 'differing' | 'remarks';

/** A card of the file in one of the preview's lists. */
export interface Listed {
  entry: FileCard;
  present?: Present;
  doubtful?: Doubtful;
}

export type Parts = Record<Part, Listed[]>;

const hasRemarks = ({ notices, noteLines, losesNote }: FileCard) =>
  losesNote || notices.length + noteLines.length > 0;

export const useParts = ({ source, file, preview }: Previewed) =>
  useMemo((): Parts => {
    // Someone else's cards never overwrite the user's own.
    const here =
      source.purpose === 'group'
        ? preview.present.map(each => ({ ...each, replacement: undefined }))
        : preview.present;
    const differing = here.filter(each => each.replacement);
    const same = here.filter(each => !each.replacement);
    return {
      missing: preview.missing.map(entry => ({ entry })),
      present: differing
        .concat(same)
        .flatMap(present => present.cards.map(entry => ({ entry, present }))),
      doubtful: preview.doubtful.map(entry => ({ entry, doubtful: entry })),
      differing: differing.map(present => ({
        entry: present.cards[0],
        present,
      })),
      remarks: file.cards.filter(hasRemarks).map(entry => ({ entry })),
    };
  }, [file, preview, source]);

import type { IconName } from '../../../components/ui';
import type { BatchKind } from '../../../domain/batches/plan';

export const KIND_ICONS: Record<BatchKind | 'undo', IconName> = {
  merge: 'git-merge-outline',
  delete: 'trash-outline',
  move: 'swap-horizontal-outline',
  restore: 'download-outline',
  undo: 'arrow-undo-outline',
};

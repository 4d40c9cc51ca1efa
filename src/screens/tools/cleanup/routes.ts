import type { RemovalList, SetList } from '../../../store/cleanupState';
import { CleanupScreen } from './CleanupScreen';
import { DifferentPeopleScreen } from './DifferentPeopleScreen';
import { MergePreviewScreen } from './MergePreviewScreen';
import { RemovalScreen } from './RemovalScreen';
import { SetsScreen } from './SetsScreen';

declare module '../../../navigation/routes' {
  interface Routes {
    Cleanup: undefined;
    CleanupSets: { list: SetList };
    CleanupRemoval: { list: RemovalList };
    MergePreview: { list: SetList; itemId: string };
    DifferentPeople: undefined;
  }
}

export const cleanupScreens = {
  Cleanup: CleanupScreen,
  CleanupSets: SetsScreen,
  CleanupRemoval: RemovalScreen,
  MergePreview: MergePreviewScreen,
  DifferentPeople: DifferentPeopleScreen,
};

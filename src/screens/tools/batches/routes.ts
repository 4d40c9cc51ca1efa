import { MoveContactsScreen } from './MoveContactsScreen';
import { MoveScreen } from './MoveScreen';
import { MoveTargetScreen } from './MoveTargetScreen';
import { RecentChangesScreen } from './RecentChangesScreen';

declare module '../../../navigation/routes' {
  interface Routes {
    Move: { contactId: string } | undefined;
    MoveContacts: { sourceId: string };
    MoveTarget: { sourceId: string; contactIds: string[] };
    RecentChanges: undefined;
  }
}

export const batchScreens = {
  Move: MoveScreen,
  MoveContacts: MoveContactsScreen,
  MoveTarget: MoveTargetScreen,
  RecentChanges: RecentChangesScreen,
};

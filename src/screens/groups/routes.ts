import { AddMembersScreen } from './AddMembersScreen';
import { GroupDetailScreen } from './GroupDetailScreen';

declare module '../../navigation/routes' {
  interface Routes {
    GroupDetail: { groupId: string };
    AddMembers: { groupId: string };
  }
}

export const groupScreens = {
  GroupDetail: GroupDetailScreen,
  AddMembers: AddMembersScreen,
};

import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { PeoplePicker } from '../../components/PeoplePicker';
import { useCore } from '../../hooks/useCore';
import type { ScreenProps } from '../../navigation/routes';
import { addMembers } from '../../usecases/groups/editGroups';

export function AddMembersScreen({ route }: ScreenProps<'AddMembers'>) {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const core = useCore();
  const group = useStore(core.groups, groups =>
    groups.find(({ id }) => id === groupId),
  );
  return (
    <PeoplePicker
      title={t('groups.addMembers')}
      present={group?.members ?? []}
      onAdd={contacts => addMembers(core, groupId, contacts)}
    />
  );
}

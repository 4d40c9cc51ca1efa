import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupNameDialog } from '../../components/GroupNameDialog';
import { IconButton, Row, RowGroup, Sheet } from '../../components/ui';
import { useCore } from '../../hooks/useCore';
import { useAsk, useAttempt, useToast } from '../../hooks/useFeedback';
import { useFormats } from '../../hooks/useLocale';
import type { Group } from '../../repositories/groups';
import { deleteGroup, renameGroup } from '../../usecases/groups/editGroups';

/** The button that renames or deletes a group. */
export function GroupMenu({ group }: { group: Group }) {
  const { t } = useTranslation();
  const core = useCore();
  const ask = useAsk();
  const attempt = useAttempt();
  const toast = useToast();
  const [showing, setShowing] = useState<'menu' | 'rename'>();
  const name = useFormats().inline(group.name);
  const close = () => setShowing(undefined);

  async function remove() {
    close();
    const confirmed = await ask({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('groups.deleteTitle', { name }),
      message: t('groups.deleteMessage'),
      confirm: t('common.delete'),
    });
    if (!confirmed) return;
    const undo = await deleteGroup(core, group);
    toast({
      message: t('groups.deleted', { name }),
      action: { label: t('common.undo'), onPress: () => attempt(undo) },
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        color="muted"
        label={t('favorites.options', { name })}
        onPress={() => setShowing('menu')}
      />
      <Sheet visible={showing === 'menu'} onClose={close} title={group.name}>
        <RowGroup>
          <Row
            icon="create-outline"
            title={t('groups.rename')}
            trailing={null}
            onPress={() => setShowing('rename')}
          />
          <Row
            icon="trash-outline"
            tone="danger"
            title={t('groups.delete')}
            trailing={null}
            onPress={() => attempt(remove)}
          />
        </RowGroup>
      </Sheet>
      <GroupNameDialog
        visible={showing === 'rename'}
        onClose={close}
        group={group}
        onSubmit={typed => renameGroup(core, group.id, typed)}
      />
    </>
  );
}

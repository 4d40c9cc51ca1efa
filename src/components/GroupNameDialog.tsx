import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../hooks/useCore';
import { describeError } from '../i18n/translator';
import { MAX_GROUP_NAME_LENGTH, type Group } from '../repositories/groups';
import {
  groupNameSchema,
  type GroupNameError,
} from '../usecases/groups/editGroups';
import { Button, Dialog, TextField } from './ui';

interface GroupNameDialogProps {
  visible: boolean;
  onClose(): void;
  /** The group to rename. Without one, the name is for a new group. */
  group?: Group;
  suggestion?: string;
  /** Gets a valid name. The dialog closes once this has succeeded. */
  onSubmit(name: string): Promise<unknown>;
}

export function GroupNameDialog({
  visible,
  onClose,
  group,
  suggestion = '',
  onSubmit,
}: GroupNameDialogProps) {
  const { t } = useTranslation();
  const { groups } = useCore();
  const [draft, setDraft] = useState<{
    name?: string;
    error?: string;
    saving?: boolean;
  }>({});
  const [wasVisible, setWasVisible] = useState(visible);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    if (visible) setDraft({});
  }
  const { name = group?.name ?? suggestion, error, saving } = draft;

  async function submit() {
    if (saving) return;
    const checked = groupNameSchema(
      groups.getState().filter(({ id }) => id !== group?.id),
    ).safeParse(name);
    if (!checked.success) {
      const fault = checked.error.issues[0].message as GroupNameError;
      return setDraft({
        name,
        error: t(`groups.${fault}`, { most: MAX_GROUP_NAME_LENGTH }),
      });
    }
    setDraft({ name, saving: true });
    await onSubmit(checked.data).then(onClose, failure =>
      setDraft({ name, error: describeError(t, failure) }),
    );
  }

  return (
    <Dialog
      hasField
      visible={visible}
      onClose={onClose}
      title={t(group ? 'groups.rename' : 'groups.new')}
      buttons={
        <>
          <Button
            label={t(group ? 'common.save' : 'groups.create')}
            onPress={submit}
          />
          <Button
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => onClose()}
          />
        </>
      }
    >
      <TextField
        autoFocus
        label={t('groups.name')}
        placeholder={t('groups.nameExample')}
        value={name}
        error={error}
        enterKeyHint="done"
        onChangeText={typed => setDraft({ name: typed })}
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}

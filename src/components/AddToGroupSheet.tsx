import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../domain/contact/types';
import { useCore } from '../hooks/useCore';
import { useAttempt } from '../hooks/useFeedback';
import { useGroups } from '../hooks/useGroups';
import { useFormats } from '../hooks/useLocale';
import {
  addMembers,
  createGroup,
  removeMember,
} from '../usecases/groups/editGroups';
import { GroupNameDialog } from './GroupNameDialog';
import { Button, ChoiceRow, RowGroup, Sheet } from './ui';

interface AddToGroupSheetProps {
  contact: Contact;
  visible: boolean;
  onClose(): void;
}

export function AddToGroupSheet({ contact, ...sheet }: AddToGroupSheetProps) {
  const { t } = useTranslation();
  const core = useCore();
  const format = useFormats();
  const attempt = useAttempt();
  const groups = useGroups();
  const [naming, setNaming] = useState(false);
  return (
    <>
      <Sheet
        {...sheet}
        title={t('contact.addToGroup')}
        subtitle={format.name(contact)}
      >
        {groups.length > 0 && (
          <RowGroup>
            {groups.map(({ group: { id, name }, people }) => {
              const isMember = people.includes(contact);
              return (
                <ChoiceRow
                  key={id}
                  icon="people-outline"
                  title={name}
                  subtitle={t('groups.memberCount', { count: people.length })}
                  checked={isMember}
                  onPress={() =>
                    attempt(() =>
                      isMember
                        ? removeMember(core, id, contact.id)
                        : addMembers(core, id, [contact]),
                    )
                  }
                />
              );
            })}
          </RowGroup>
        )}
        <Button
          icon="add"
          variant="soft"
          label={t('groups.new')}
          onPress={() => setNaming(true)}
        />
      </Sheet>
      <GroupNameDialog
        visible={naming}
        onClose={() => setNaming(false)}
        onSubmit={name => createGroup(core, name, [contact])}
      />
    </>
  );
}

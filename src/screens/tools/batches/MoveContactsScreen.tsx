import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactChecklist } from '../../../components/ContactChecklist';
import { Button, Screen } from '../../../components/ui';
import { movableRecords } from '../../../domain/batches/planMove';
import { useSelection } from '../../../hooks/useSelection';
import { useSortedContacts } from '../../../hooks/useSortedContacts';
import type { ScreenProps } from '../../../navigation/routes';

export function MoveContactsScreen({
  route,
  navigation,
}: ScreenProps<'MoveContacts'>) {
  const { sourceId } = route.params;
  const { t } = useTranslation();
  const selection = useSelection();
  const everyone = useSortedContacts();
  const movable = useMemo(
    () => everyone.filter(each => movableRecords(each, sourceId).length > 0),
    [everyone, sourceId],
  );
  return (
    <Screen
      title={t('move.choose')}
      footer={
        <Button
          label={t('move.next')}
          disabled={selection.keys.size === 0}
          onPress={() =>
            navigation.navigate('MoveTarget', {
              sourceId,
              contactIds: [...selection.keys],
            })
          }
        />
      }
    >
      <ContactChecklist cards={movable} selection={selection} />
    </Screen>
  );
}

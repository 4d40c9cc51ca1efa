import { useMemo } from 'react';
import { useBook } from '../../../hooks/useCore';
import type { ScreenProps } from '../../../navigation/routes';
import { MoveForm } from './MoveForm';

const SCREENS_OF_A_MOVE = 3;

export function MoveTargetScreen({
  route,
  navigation,
}: ScreenProps<'MoveTarget'>) {
  const { sourceId, contactIds } = route.params;
  const byId = useBook(book => book.byId);
  const contacts = useMemo(
    () => contactIds.flatMap(id => byId.get(id) ?? []),
    [byId, contactIds],
  );
  return (
    <MoveForm
      contacts={contacts}
      sourceId={sourceId}
      onMoved={() => navigation.pop(SCREENS_OF_A_MOVE)}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import type { Selection } from '../../../hooks/useSelection';
import type { Listed } from './parts';

interface TickAllProps {
  people: readonly Listed[];
  skipping: Selection<number>;
}

/** Skips all of these new cards, or adds them all again. */
export function TickAll({ people, skipping }: TickAllProps) {
  const { t } = useTranslation();
  const positions = people.map(({ entry }) => entry.position);
  const allSkipped = positions.every(position => skipping.keys.has(position));
  return (
    <Button
      compact
      variant="plain"
      label={t(allSkipped ? 'restore.addAll' : 'restore.skipAll')}
      onPress={() => skipping.setMany(positions, !allSkipped)}
    />
  );
}

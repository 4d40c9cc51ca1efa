import { findDuplicateSets } from '../../../src/domain/matching/duplicateSets';
import { runPaced } from '../../../src/services/pacing';
import type { BookCommand } from '../command';

export const run: BookCommand = async ({ core, positionOf, timed }) => {
  const { contacts } = core.book.getState();
  const sets = await timed(() => runPaced(findDuplicateSets(contacts)));
  return sets.map(set => set.members.map(({ card }) => positionOf(card.id)));
};

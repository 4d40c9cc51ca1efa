import fc from 'fast-check';
import { droppedField, noGap, noNotes } from './gaps';
import { nothingIsLost } from './sequences';

/** For each phone. */
const numRuns = Number(process.env.SEQUENCES ?? 60);

it.each([
  ['ios', 'that stores everything', noGap],
  ['android', 'that stores everything', noGap],
  ['ios', 'with an account that drops a field', droppedField],
  ['android', 'with an account that drops a field', droppedField],
  ['ios', 'in a build without notes', noNotes],
] as const)(
  'loses nothing on an %s phone %s, whatever happens in whichever order',
  (platform, _, anyGap) =>
    fc.assert(nothingIsLost(platform, anyGap), { numRuns }),
  60_000 + numRuns * 1000,
);

import fc from 'fast-check';
import { droppedField, noGap, noNotes } from './gaps';
import { nothingIsLost } from './sequences';

/** For each phone. */
const numRuns = Number(process.env.SEQUENCES ?? 150);

const PHONES = [
  { platform: 'ios', kind: 'that stores everything', anyGap: noGap },
  { platform: 'android', kind: 'that stores everything', anyGap: noGap },
  { platform: 'ios', kind: 'that drops a field', anyGap: droppedField },
  { platform: 'android', kind: 'that drops a field', anyGap: droppedField },
  { platform: 'ios', kind: 'in a build without notes', anyGap: noNotes },
] as const;

// With one seed, every phone would run the same sequences.
const firstSeed = fc.readConfigureGlobal().seed!;

it.each(PHONES.map((phone, at) => ({ ...phone, seed: firstSeed + at })))(
  'loses nothing on an $platform phone $kind, whatever happens in whichever order',
  ({ platform, anyGap, seed }) =>
    fc.assert(nothingIsLost(platform, anyGap), { numRuns, seed }),
  60_000 + numRuns * 1000,
);

import fc from 'fast-check';
import { nothingIsLost } from './sequences';

/** For each platform. */
const numRuns = Number(process.env.SEQUENCES ?? 60);

it.each(['ios', 'android'] as const)(
  'loses nothing on %s, whatever happens in whichever order',
  platform => fc.assert(nothingIsLost(platform), { numRuns }),
  60_000 + numRuns * 1000,
);

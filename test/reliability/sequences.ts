import fc from 'fast-check';
import type { PhonePlatform } from '../../src/services/Device';
import * as actions from './actions';
import { isAmong, marksGained } from './debts';
import type { Gap } from './gaps';
import { anyMishap, createHandset } from './handset';
import { createOracle, type Oracle } from './oracle';
import { anyOutsideEvent, type Surroundings } from './outside';
import type { Fact, Sight } from './sight';
import { anySketch, createMint } from './tokens';

interface World extends Omit<Surroundings, 'sight'> {
  /** A card has changed since the app last read the address book. */
  hasUnseenChange: boolean;
}

type Drawn<Of> = Of extends fc.Arbitrary<infer Value> ? Value : never;
type Command = fc.AsyncCommand<Oracle, World>;

const upTo = (max: number) => fc.integer({ min: 1, max });

/** Any write of a batch on a phone this small, but mostly one that follows its backup. */
const inBatch = fc.oneof(upTo(18), fc.integer({ min: 7, max: 11 }));

const command = (labels: unknown[], run: Command['run']): Command => ({
  check: () => true,
  run,
  toString: () => `\n  ${labels.filter(Boolean).join(' + ')}`,
});

const oneIn = <Value>(times: number, arbitrary: fc.Arbitrary<Value>) =>
  fc.oneof(
    { withCrossShrink: true },
    { arbitrary: fc.constant(undefined), weight: times - 1 },
    { arbitrary, weight: 1 },
  );

async function happen(
  event: Drawn<typeof anyOutsideEvent>,
  oracle: Oracle,
  world: World,
) {
  // Nothing could tell who a card is once both its id and its details are new.
  if (world.hasUnseenChange) await world.handset.open();
  const terms = await event.make({ ...world, sight: oracle.sight() });
  await world.handset.imposeGap();
  world.hasUnseenChange = true;
  await oracle.check({ ...terms, isOutside: true });
}

const outside = anyOutsideEvent.map(event =>
  command([event.label], (oracle, world) => happen(event, oracle, world)),
);

const restart = oneIn(2, anyMishap(upTo(5))).map(mishap =>
  command(['restart', JSON.stringify(mishap)], async (oracle, { handset }) => {
    await handset.restart(mishap);
    await oracle.check({});
  }),
);

const placesIn = ({ records }: Sight) => records.map(({ place }) => place);

/** An outside event may come between the preview and the tap that confirms it. */
const byUser = (
  anyAction: typeof actions.edit,
  anyWrite: fc.Arbitrary<number>,
) =>
  fc
    .tuple(anyAction, oneIn(5, anyOutsideEvent), oneIn(2, anyMishap(anyWrite)))
    .map(([action, meanwhile, mishap]) =>
      command(
        [action.label, meanwhile?.label, JSON.stringify(mishap)],
        async (oracle, world) => {
          const { handset, mint } = world;
          const core = await handset.open();
          world.hasUnseenChange = false;
          const sight = oracle.sight();
          const intent = await action.make({ core, sight, mint });
          if (!intent) return;
          if (meanwhile) await happen(meanwhile, oracle, world);
          // The oracle's copy has passed a deleted card's marks to a look-alike. The app has not.
          const foreseen = marksGained(sight, oracle.sight());
          const places = placesIn(oracle.sight());
          const isDone = await handset.attempt(intent.confirm, mishap);
          if (handset.isRunning()) await handset.open();
          else world.hasUnseenChange ||= anyAction === actions.edit;
          const adds = isDone && !meanwhile ? intent.adds : [];
          const removes = ({ what, of }: Fact) =>
            intent.removes?.({ what, of }) ||
            (!!of &&
              isAmong(foreseen, {
                what,
                of: of.filter(t => places.includes(t)),
              }));
          await oracle.check({ ...intent, adds, removes });
          const added = placesIn(oracle.sight()).filter(
            place => !places.includes(place),
          );
          world.unread = anyAction === actions.restore ? added : [];
        },
      ),
    );

const anyCommand = fc.oneof(
  { weight: 2, arbitrary: byUser(actions.edit, upTo(2)) },
  { weight: 1, arbitrary: byUser(actions.star, upTo(2)) },
  { weight: 1, arbitrary: byUser(actions.group, upTo(2)) },
  { weight: 1, arbitrary: byUser(actions.backUp, upTo(6)) },
  { weight: 2, arbitrary: byUser(actions.mergeAll, inBatch) },
  { weight: 2, arbitrary: byUser(actions.mergeSet, inBatch) },
  { weight: 2, arbitrary: byUser(actions.remove, inBatch) },
  { weight: 2, arbitrary: byUser(actions.move, inBatch) },
  { weight: 4, arbitrary: byUser(actions.restore, inBatch) },
  { weight: 5, arbitrary: byUser(actions.undo, upTo(12)) },
  { weight: 5, arbitrary: outside },
  { weight: 1, arbitrary: restart },
);

export const nothingIsLost = (
  platform: PhonePlatform,
  anyGap: fc.Arbitrary<Gap>,
) =>
  fc.asyncProperty(
    fc.array(anySketch, { minLength: 1, maxLength: 8, size: 'max' }),
    fc.commands([anyCommand], { maxCommands: 16, size: 'max' }),
    anyGap,
    async (sketches, commands, gap) => {
      const mint = createMint(gap.field);
      const records = sketches.map(mint.record);
      const handset = await createHandset(platform, records, gap);
      await handset.open();
      const model = await createOracle(handset);
      const real = { handset, mint, unread: [], hasUnseenChange: false };
      await fc.asyncModelRun(() => ({ model, real }), commands);
    },
  );

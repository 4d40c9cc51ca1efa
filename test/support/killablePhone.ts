import type { StandInPhone } from '../../dev/standins/phone';
import type { Plan, Step } from '../../src/domain/batches/plan';
import { valueKey } from '../../src/domain/contact/fingerprint';
import type { Marks } from '../../src/domain/contact/marks';
import { displayName } from '../../src/domain/contact/names';
import type { ContactRecord } from '../../src/domain/contact/types';
import { identicalKey } from '../../src/domain/matching/identicalKey';
import { Problem } from '../../src/domain/problem';
import type { Services } from '../../src/services/Services';
import type { Core } from '../../src/store/core';
import { listBatches } from '../../src/usecases/batches/journals';
import { runBatch } from '../../src/usecases/batches/runBatch';
import { undoBatch } from '../../src/usecases/batches/undoBatch';
import { readMarks } from '../../src/usecases/marks/readMarks';
import { startCore, testPhone } from './testPhone';

const WRITES = {
  addressBook: ['apply', 'link'],
  files: ['writeText', 'appendText', 'move', 'copy', 'remove'],
  storage: ['setMany', 'removeMany'],
} as const;

export type Fault = 'fail' | 'kill';

type Calls = Record<string, (...args: unknown[]) => Promise<unknown>>;

/** A phone's services, with a way to fail or kill the app at its nth write of any kind. */
export function killablePhone(phone: Pick<StandInPhone, 'services'>) {
  let trap: { fault: Fault; left: number; onKill(): void } | undefined;
  let isDead = false;
  const never = new Promise<never>(() => {});

  async function write(calls: Calls, method: string, args: unknown[]) {
    if (isDead) return never;
    if (!trap || --trap.left !== 0) return calls[method](...args);
    if (trap.fault === 'kill') {
      isDead = true;
      await Promise.allSettled([calls[method](...args)]);
      trap.onKill();
      return never;
    }
    if ('apply' in calls) throw new Problem('writeFailed');
    // A full disk keeps the part that fitted.
    if (method.endsWith('Text')) {
      const [path, text] = args as string[];
      await calls[method](path, text.slice(0, text.length / 2));
    }
    throw new Problem('diskFull');
  }

  const services: Services = { ...phone.services };
  for (const [name, methods] of Object.entries(WRITES)) {
    const calls = (phone.services as unknown as Record<string, Calls>)[name];
    const trapped = methods.map(method => [
      method,
      (...args: unknown[]) => write(calls, method, args),
    ]);
    Object.assign(services, {
      [name]: { ...calls, ...Object.fromEntries(trapped) },
    });
  }

  return {
    services,
    /** Runs a job into a fault. After a kill, start a new core on the phone itself. */
    async strike<Result>(
      fault: Fault,
      nth: number,
      job: () => Promise<Result>,
    ) {
      const armed = { fault, left: nth, onKill() {} };
      trap = armed;
      const result = await new Promise<Result | undefined>(
        (resolve, reject) => {
          armed.onKill = () => resolve(undefined);
          job().then(resolve, error =>
            armed.left > 0 ? reject(error) : resolve(undefined),
          );
        },
      );
      trap = undefined;
      return { result, struck: armed.left <= 0 };
    },
  };
}

const recordsOn = (core: Core) =>
  core.book.getState().contacts.flatMap(contact => contact.records);

/** Every record, photo, account, star and group, as a fresh start finds them, without ids. */
export async function everythingOn(phone: Pick<StandInPhone, 'services'>) {
  const core = await startCore(phone);
  const marksOf = await readMarks(core);
  const records = [];
  for (const contact of core.book.getState().contacts) {
    for (const record of contact.records) {
      const { id, containerId, systemStarred, card } = record;
      const marks = marksOf(record === contact.records[0] ? contact.id : '');
      records.push({
        name: displayName(card),
        card: {
          ...card,
          photo: await phone.services.addressBook.readPhoto(id),
        },
        containerId,
        systemStarred,
        favorite: marks.favorite,
        groups: marks.groups.map(group => group.name),
      });
    }
  }
  return {
    records: records.sort((a, b) => (valueKey(a) < valueKey(b) ? -1 : 1)),
    stars: core.favorites.getState().length,
    groups: core.groups.getState().map(g => [g.name, g.members.length]),
  };
}

const hasAll = (held: Marks, { favorite, groups }: Marks = { groups: [] }) =>
  (!favorite || held.favorite) &&
  groups.every(({ name }) => held.groups.some(group => group.name === name));

/** How many of the steps show on the phone, judged without the journal. */
async function countDone(core: Core, steps: Step[], before: ContactRecord[]) {
  const now = recordsOn(core);
  const marksOf = await readMarks(core);
  const byId = new Map(now.map(record => [record.id, record]));
  const added = now.filter(({ id }) => !before.some(old => old.id === id));
  return steps.filter(
    ({ writes, deletes }) =>
      deletes.every(({ id, readOnly }) => readOnly || !byId.has(id)) &&
      writes.every(write => {
        const key = identicalKey(core.services.addressBook.fit(write.card));
        if (write.type === 'update') {
          const { card, contactId } = byId.get(write.record.id)!;
          return (
            identicalKey(card) === key &&
            hasAll(marksOf(contactId), write.marks)
          );
        }
        const at = added.findIndex(
          ({ containerId, card }) =>
            containerId === write.containerId && identicalKey(card) === key,
        );
        return at >= 0 && added.splice(at, 1);
      }),
  ).length;
}

type Sweep = NonNullable<Parameters<typeof testPhone>[0]> & {
  /** Makes the batch, afresh for each fault. */
  plan(core: Core, phone: StandInPhone): Plan | Promise<Plan>;
};

async function prepare(sweep: Sweep) {
  const { phone } = await testPhone(sweep);
  const killable = killablePhone(phone);
  const core = await startCore(killable);
  const plan = await sweep.plan(core, phone);
  const before = await everythingOn(phone);
  const afterwards = (fault: Fault) =>
    fault === 'kill' ? startCore(phone) : core;
  return { phone, core, plan, before, afterwards, strike: killable.strike };
}

async function strikeBatch(sweep: Sweep, fault: Fault, nth: number) {
  const { phone, core, plan, before, afterwards, strike } =
    await prepare(sweep);
  const steps: Step[] = [];
  const collect = async (some: readonly Step[]) => void steps.push(...some);
  await ('feed' in plan.steps ? plan.steps.feed(collect) : collect(plan.steps));
  const records = recordsOn(core);

  const { result, struck } = await strike(fault, nth, () =>
    runBatch(core, plan),
  );
  const next = await afterwards(fault);
  const batch = result ?? (await listBatches(next)).at(0);
  const done = await countDone(await startCore(phone), steps, records);
  expect({ fault, nth, done: batch?.done ?? 0 }).toEqual({ fault, nth, done });
  if (batch?.state !== 'stopped') expect(done).toBe(batch ? steps.length : 0);

  if (batch) await undoBatch(next, batch.id);
  expect({ fault, nth, ...(await everythingOn(phone)) }).toEqual({
    fault,
    nth,
    ...before,
  });
  return struck;
}

async function strikeUndo(sweep: Sweep, fault: Fault, nth: number) {
  const { phone, core, plan, before, afterwards, strike } =
    await prepare(sweep);
  const { id } = await runBatch(core, plan);
  const { struck } = await strike(fault, nth, () => undoBatch(core, id));
  const next = await afterwards(fault);
  const [{ state }] = await listBatches(next);
  if (state !== 'undone') await undoBatch(next, id);
  expect({ fault, nth, ...(await everythingOn(phone)) }).toEqual({
    fault,
    nth,
    ...before,
  });
  return struck;
}

/**
 * Fails each write of a batch in turn, and kills the app after each. Every time,
 * "n of m done" must be true and the restore must bring back all that there was.
 * Then it does the same to the batch's undo.
 */
export async function sweepFaults(sweep: Sweep) {
  for (const strikeAt of [strikeBatch, strikeUndo]) {
    for (const fault of ['fail', 'kill'] as const) {
      let nth = 1;
      while (await strikeAt(sweep, fault, nth)) nth++;
      expect(nth).toBeGreaterThan(2);
    }
  }
}

import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { createMemoryDisk, type Disk } from '../../dev/standins/disk';
import { ROOMY_PHONE_BYTES } from '../../dev/standins/files';
import { createStandInPhone } from '../../dev/standins/phone';
import { seedPhone, type SeedContact } from '../../dev/standins/seed';
import { Problem } from '../../src/domain/problem';
import type { PhonePlatform } from '../../src/services/Device';
import { createCore, type Core } from '../../src/store/core';
import { listBatches } from '../../src/usecases/batches/journals';
import { readBook } from '../../src/usecases/book/readBook';
import { killablePhone } from '../support/killablePhone';
import type { Gap } from './gaps';

type Mishap =
  | { fault: 'fail' | 'kill'; atWrite: number }
  | { fault: 'fullDisk'; freeBytes: number };

export const anyMishap = (
  anyWrite: fc.Arbitrary<number>,
): fc.Arbitrary<Mishap> =>
  fc.noBias(
    fc.oneof(
      ...(['fail', 'kill', 'kill'] as const).map(fault =>
        anyWrite.map(atWrite => ({ fault, atWrite })),
      ),
      anyWrite.map(nth => ({
        fault: 'fullDisk' as const,
        freeBytes: (nth - 1) * 300,
      })),
    ),
  );

/** What the app does by itself at its start, and after any change. */
async function catchUp(core: Core) {
  await readBook(core);
  await listBatches(core);
}

export type Handset = Awaited<ReturnType<typeof createHandset>>;

/** A phone whose app can be killed and opened again, and which can be copied whole. */
export async function createHandset(
  platform: PhonePlatform,
  contacts: SeedContact[],
  gap: Gap,
) {
  const memory = createMemoryDisk();
  const keys = new Set<string>();
  const disk: Disk = {
    ...memory,
    setMany(entries) {
      for (const [key] of entries) keys.add(key);
      return memory.setMany(entries);
    },
  };
  const phone = await createStandInPhone({ platform, disk });
  await seedPhone(phone, { contacts });
  await gap.impose(phone);

  function newProcess() {
    const { services, strike } = killablePhone(phone);
    return { core: createCore(services), strike, isRunning: false };
  }
  let app = newProcess();

  async function suffer(job: () => Promise<boolean>, mishap?: Mishap) {
    if (!mishap) return job();
    if (mishap.fault === 'fullDisk') {
      phone.files.setFreeBytes(mishap.freeBytes);
      return job().finally(() => phone.files.setFreeBytes(ROOMY_PHONE_BYTES));
    }
    const { fault, atWrite } = mishap;
    const { result = false, struck } = await app.strike(fault, atWrite, job);
    if (struck && fault === 'kill') {
      // Writes that had already begun still land.
      await setImmediate();
      app = newProcess();
    }
    return result;
  }

  /** Whether the job ran to its end. Only a failure that the user is told of may stop it. */
  const attempt = (job: () => Promise<unknown>, mishap?: Mishap) =>
    suffer(
      () =>
        job().then(
          () => true,
          error => (error instanceof Problem ? false : Promise.reject(error)),
        ),
      mishap,
    );

  return {
    platform,
    system: phone.contacts,
    attempt,
    droppingAccount: gap.account && phone.contacts.accounts[gap.account],
    imposeGap: () => gap.impose(phone),
    isRunning: () => app.isRunning,

    async open() {
      await catchUp(app.core);
      app.isRunning = true;
      return app.core;
    },

    async restart(mishap?: Mishap) {
      app = { ...newProcess(), isRunning: true };
      await attempt(() => catchUp(app.core), mishap);
    },

    /** The app, freshly started on a copy of the phone. */
    async copy() {
      const copied = createMemoryDisk();
      const entries: [string, unknown][] = [];
      for (const key of keys) entries.push([key, await disk.get(key)]);
      await copied.setMany(entries);
      const twin = await createStandInPhone({ platform, disk: copied });
      await gap.impose(twin);
      const core = createCore(twin.services);
      await catchUp(core);
      return { core, disk: copied };
    },
  };
}

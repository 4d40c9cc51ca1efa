import fc from 'fast-check';

// A fixed seed keeps a run repeatable; SEED=n explores other cases.
fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });

jest.setTimeout(60_000);

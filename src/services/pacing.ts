import { Problem } from '../domain/problem';

// A phone wakes timers once a frame, so much shorter slices would mostly wait.
const SLICE_MS = 24;
// The tap that starts a job is drawn in the same turn as its first slice.
const FIRST_SLICE_MS = 4;
// A slice that has run over must not pass for an idle thread, and get more time.
const LONGEST_OVERRUN_MS = 250;
// A step can take under a millisecond, and drawing each would cost more than it does.
const REDRAW_MS = 100;
const MOST_SETTLING_TRIES = 8;

// All jobs run on one thread. With a clock each, the slices of one after another would add up.
let sliceEnd = 0;

export interface Progress {
  done: number;
  total: number;
}

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?(progress: Progress): void;
}

const wait = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** Lets the screen show what has just changed before more work takes the thread. */
export const letScreenDraw = () => wait(0);

/** Passes a job's progress on at the start of each stage, and then only now and then. */
export function atDrawingPace<Report extends Progress>(
  draw: (progress: Report) => void,
) {
  let drawnAt = 0;
  return (progress: Report) => {
    if (progress.done > 0 && Date.now() - drawnAt < REDRAW_MS) return;
    drawnAt = Date.now();
    draw(progress);
  };
}

/**
 * Keeps a long job from freezing the screen. `await pace()` between steps lets
 * the screen draw when a slice is used up, and throws `cancelled` after an abort.
 */
export function createPacer(signal?: AbortSignal) {
  const isThreadIdle = Math.abs(Date.now() - sliceEnd) > LONGEST_OVERRUN_MS;
  if (isThreadIdle) sliceEnd = Date.now() + FIRST_SLICE_MS;
  return function pace(): Promise<void> | undefined {
    if (signal?.aborted) throw new Problem('cancelled');
    if (Date.now() < sliceEnd) return undefined;
    return letScreenDraw().then(() => {
      sliceEnd = Date.now() + SLICE_MS;
    });
  };
}

/** Waits until two timers in a row are on time, which shows that the screen has finished drawing. */
export async function letScreenSettle() {
  let onTime = 0;
  for (let tries = 0; onTime < 2 && tries < MOST_SETTLING_TRIES; tries++) {
    const start = Date.now();
    await wait(SLICE_MS);
    onTime = Date.now() - start < 2 * SLICE_MS ? onTime + 1 : 0;
  }
}

/** Runs a pure generator in slices. It should yield every few milliseconds. */
export async function runPaced<Result>(
  steps: Generator<Progress | void, Result>,
  { signal, onProgress }: JobOptions = {},
): Promise<Result> {
  const pace = createPacer(signal);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    const pause = pace();
    if (!pause) continue;
    if (step.value) onProgress?.(step.value);
    await pause;
  }
}

/** Like `map`, for lists so long that one go would freeze the screen. */
export async function mapPaced<Item, Result>(
  items: Iterable<Item>,
  convert: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const pace = createPacer(signal);
  const results: Result[] = [];
  for (const item of items) {
    const pause = results.push(convert(item)) % 32 === 0 && pace();
    if (pause) await pause;
  }
  return results;
}

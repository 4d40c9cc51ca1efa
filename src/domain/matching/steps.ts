/** A long job that reports its progress every few milliseconds. */
export type Steps<Result> = Generator<{ done: number; total: number }, Result>;

/** How many cards a job handles between two reports. */
const STRIDE = 128;

/** Reports a job as the stretch from `from` to `to` percent of a longer one. */
export function* stretch<Result>(
  from: number,
  to: number,
  steps: Steps<Result>,
): Steps<Result> {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    const { done, total } = step.value;
    yield { done: from + ((to - from) * done) / total, total: 100 };
  }
}

/** Like `forEach`, with a report after every `stride` items. */
export function* visit<Item>(
  items: readonly Item[],
  handle: (item: Item, index: number) => void,
  stride = STRIDE,
): Steps<void> {
  const total = items.length;
  for (let done = 0; done < total;) {
    const end = Math.min(done + stride, total);
    for (; done < end; done++) handle(items[done], done);
    // A report passes through every stretch around it, which is too dear for a few items.
    if (done >= stride) yield { done, total };
  }
}

import { isProblem, Problem } from '../domain/problem';
import type { JobOptions } from '../services/pacing';
import type { TransferRequest } from '../services/Transfers';
import { ApiError } from './failures';

type Watch = Pick<TransferRequest, 'signal' | 'onProgress'>;

/** Runs a request, and gives up once no byte has moved for `patienceMs`. */
export async function watchProgress<Answer>(
  patienceMs: number,
  { signal, onProgress }: JobOptions,
  request: (watch: Watch) => Promise<Answer>,
): Promise<Answer> {
  if (signal?.aborted) throw new Problem('cancelled');
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, patienceMs);
  let moved = 0;
  signal?.addEventListener('abort', abort);
  try {
    return await request({
      signal: controller.signal,
      onProgress(done, total) {
        if (done <= moved) return;
        moved = done;
        clearTimeout(timer);
        timer = setTimeout(abort, patienceMs);
        onProgress?.({ done, total });
      },
    });
  } catch (cause) {
    if (signal?.aborted) throw new Problem('cancelled');
    if (isProblem(cause)) throw cause;
    const kind = controller.signal.aborted ? 'timedOut' : 'unreachable';
    throw new ApiError(kind, 0, { cause });
  } finally {
    // A phone may deliver a last progress event after the answer.
    moved = Infinity;
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import { Problem } from '../domain/problem';
import type { Transfers } from '../services/Transfers';
import { reportingDiskFull } from './diskSpace';
import { files } from './files';

/** A redirect must not carry the session token or a backup to another host. */
const OPTIONS = { followRedirect: false };

async function send(
  signal: AbortSignal,
  start: () => StatefulPromise<FetchBlobResponse>,
) {
  signal.throwIfAborted();
  const task = start();
  const cancel = () => void task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    return await task;
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

/** On iOS the library ignores failed writes, so a full disk shows only as a short file. */
async function checkWhole(path: string, headers: Headers) {
  if (headers.has('Content-Encoding')) return;
  const written = (await files.size(path)) ?? 0;
  if (written < Number(headers.get('Content-Length'))) {
    throw new Problem('diskFull');
  }
}

export const transfers: Transfers = {
  async upload({ url, headers, path, signal, onProgress }) {
    const size = await files.size(path);
    if (size === undefined) throw new Error(`${path} does not exist.`);
    const response = await send(signal, () =>
      BlobUtil.config(OPTIONS)
        .fetch(
          'PUT',
          url,
          // Without it, iOS reads the whole file into memory.
          { ...headers, 'Transfer-Encoding': 'chunked' },
          BlobUtil.wrap(path),
        )
        .uploadProgress(sent => onProgress(sent, size)),
    );
    return { status: response.info().status, body: await response.text() };
  },

  async download({ url, headers, path, signal, onProgress }) {
    let whole = false;
    try {
      const response = await reportingDiskFull(
        send(signal, () =>
          BlobUtil.config({ ...OPTIONS, path })
            .fetch('GET', url, headers)
            .progress(onProgress),
        ),
      );
      const { status, headers: received } = response.info();
      if (status !== 200) return { status, body: await files.readText(path) };
      await checkWhole(path, new Headers(received));
      whole = true;
      return { status, body: '' };
    } finally {
      if (!whole) await files.remove(path);
    }
  },
};

import type {
  TransferRequest,
  Transfers,
} from '../../../src/services/Transfers';
import type { StandInFiles } from '../files';
import type { CloudSettings } from './settings';

const TICK_MS = 100;

/** Real requests through fetch, which reports no upload progress: the pace is played. */
export function createStandInTransfers(
  files: StandInFiles,
  settings: CloudSettings,
  requireConnection: () => void,
): Transfers {
  async function travel(total: number, request: TransferRequest) {
    for (let done = 0; done < total;) {
      const { bytesPerSecond } = settings.getState();
      if (bytesPerSecond) await new Promise(go => setTimeout(go, TICK_MS));
      request.signal.throwIfAborted();
      requireConnection();
      const step = Math.ceil((bytesPerSecond * TICK_MS) / 1000) || total;
      done = Math.min(total, done + step);
      request.onProgress(done, total);
    }
  }

  function call({ url, headers, signal }: TransferRequest, init?: RequestInit) {
    requireConnection();
    return fetch(url, { ...init, headers, signal, redirect: 'error' });
  }

  return {
    async upload(request) {
      const bytes = await files.readBytes(request.path, 0, Infinity);
      await travel(bytes.length, request);
      const body = bytes as Uint8Array<ArrayBuffer>;
      const response = await call(request, { method: 'PUT', body });
      return { status: response.status, body: await response.text() };
    },

    async download(request) {
      const response = await call(request);
      const { status } = response;
      if (status !== 200) return { status, body: await response.text() };
      const bytes = new Uint8Array(await response.arrayBuffer());
      await travel(bytes.length, request);
      await files.remove(request.path);
      await files.appendBytes(request.path, bytes).catch(async error => {
        await files.remove(request.path);
        throw error;
      });
      return { status, body: '' };
    },
  };
}

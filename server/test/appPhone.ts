import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../src/api/client';
import { startCloud } from '../../src/sync/uploadQueue';
import { backUp } from '../../src/usecases/backups/backUp';
import { listBackups } from '../../src/usecases/backups/catalog';
import { signInWithPlatform } from '../../src/usecases/cloud/session';
import { uploadBackup } from '../../src/usecases/cloud/uploads';
import { person } from '../../test/support/people';
import { startCore, testPhone } from '../../test/support/testPhone';
import { until } from './backend';

const contacts = [
  person('Ana Ruiz', { mobile: '600111222' }),
  person('山田 太郎', { email: 'taro@example.com' }),
];

/** Gives a way to start the app's cloud side on stand-in phones that call `backend`. */
export function usePhones(backend) {
  const started = [];
  afterEach(() => started.splice(0).forEach(app => app.kill()));

  return async function startPhone({
    login = randomUUID(),
    platform = 'ios',
    signedIn = true,
  } = {}) {
    const setup = { platform, contacts, apiUrl: backend.url };
    const { phone } = await testPhone(setup);
    let stops = [];
    const app = {
      phone,
      login,
      ...phone.cloud,
      kill: () => stops.forEach(stop => stop()),
      async restart() {
        app.kill();
        const core = (app.core = await startCore(phone));
        stops = [
          phone.services.network.watch(online => core.online.setState(online)),
          startCloud(core),
        ];
        await Promise.all([core.cloud.account.load(), listBackups(core)]);
      },
      async signIn(as = login) {
        app.settings.setState({ login: as });
        app.uid = (await signInWithPlatform(app.core)).uid;
        return app.uid;
      },
      account: () => app.core.cloud.account.getState(),
      setOnline: online => phone.system.setState({ online }),
      setPatience(ms) {
        app.core.cloud.api = createApiClient(phone.services, ms);
      },
      /** Slows the connection so that the backup takes this long to travel. */
      slowTo: (seconds, { sizeBytes }) =>
        app.settings.setState({ bytesPerSecond: sizeBytes / seconds }),
      backUp: (kind = 'manual') => backUp(app.core, { kind }),
      async uploadOne() {
        const backup = await app.backUp();
        await uploadBackup(app.core, backup);
        return backup;
      },
      stateOf: ({ id }) =>
        app.core.backups.catalog.getState().find(each => each.id === id)?.state,
      reaches: (state, backup) => until(() => app.stateOf(backup) === state),
    };
    started.push(app);
    await app.restart();
    if (signedIn) await app.signIn();
    return app;
  };
}

export const failure = (kind, retry = false) => ({ failure: { kind, retry } });

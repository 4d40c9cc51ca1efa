import { randomUUID } from 'node:crypto';
import { backupFile } from '../../src/usecases/backups/catalog';
import { callAs, refreshAccount } from '../../src/usecases/cloud/calls';
import {
  deleteAccount,
  deleteCloudBackup,
  deleteCloudData,
} from '../../src/usecases/cloud/deleteFromCloud';
import { downloadBackup } from '../../src/usecases/cloud/download';
import {
  addEmail,
  requestCode,
  signIn,
  signOut,
} from '../../src/usecases/cloud/session';
import {
  restorePurchases,
  subscribe,
} from '../../src/usecases/cloud/subscription';
import { testPhone } from '../../test/support/testPhone';
import { failure, usePhones } from './appPhone';
import { until, useBackend } from './backend';

const backend = useBackend();
const startPhone = usePhones(backend);

const freshAddress = () => `${randomUUID()}@example.com`;
const keychainOf = app => app.phone.services.secrets.get('session');
const isActive = app => app.account().entitlement.active;
const unfinished = app => app.settings.getState().unfinished;

async function prove(app, email) {
  const { challenge } = await requestCode(app.core, email, 'en');
  const [{ code }] = await app.readInbox(email);
  return { provider: 'email', challenge, code };
}

describe('the session', () => {
  test('its token is in the keychain and nowhere else', async () => {
    const app = await startPhone();
    const { storage } = app.phone.services;
    const { token } = JSON.parse(await keychainOf(app));
    const all = JSON.stringify(
      await storage.getMany(await storage.getAllKeys()),
    );
    expect(all).toContain(app.uid);
    expect(all).not.toContain(token);
  });

  test('a new install ends the session that the keychain kept', async () => {
    const app = await startPhone();
    const { storage } = app.phone.services;
    jest
      .spyOn(storage, 'getMany')
      .mockImplementation(async keys =>
        Object.fromEntries(keys.map(key => [key, null])),
      );
    await app.restart();
    await until(async () => !(await backend.countRows('sessions', app.uid)));
    expect(app.account()).toBeNull();
    expect(await keychainOf(app)).toBeUndefined();
  });

  test('signing in to another account ends the session that it replaces', async () => {
    const app = await startPhone();
    const first = app.uid;
    const second = await app.signIn(randomUUID());
    await until(async () => !(await backend.countRows('sessions', first)));
    expect((await refreshAccount(app.core)).uid).toBe(second);
  });

  test('signing out needs no connection', async () => {
    const app = await startPhone();
    const backup = await app.uploadOne();
    app.setOnline(false);
    await signOut(app.core);
    expect(app.account()).toBeNull();
    expect(await keychainOf(app)).toBeUndefined();
    expect(app.stateOf(backup)).toBe('local');
  });

  test('too many codes say how long to wait', async () => {
    const app = await startPhone({ signedIn: false });
    const email = freshAddress();
    for (let sent = 0; sent < 5; sent++) await prove(app, email);
    await expect(prove(app, email)).rejects.toMatchObject({
      ...failure('rateLimited', true),
      values: { count: 60 },
    });
  });

  test('with no backend, a call fails as it does offline', async () => {
    const { core } = await testPhone();
    await expect(requestCode(core, freshAddress(), 'en')).rejects.toMatchObject(
      failure('unreachable', true),
    );
  });
});

describe('restoring', () => {
  test('an iPhone’s backup reaches Android through the e-mail code', async () => {
    const email = freshAddress();
    const iphone = await startPhone();
    const backup = await iphone.uploadOne();
    await addEmail(iphone.core, await prove(iphone, email));

    const android = await startPhone({ platform: 'android', signedIn: false });
    await signIn(android.core, await prove(android, email));
    await expect(downloadBackup(android.core, backup)).rejects.toMatchObject(
      failure('subscriptionRequired'),
    );
    await subscribe(iphone.core);
    const { path } = await downloadBackup(android.core, backup);
    expect(await android.phone.files.readText(path)).toBe(
      await iphone.phone.files.readText(backupFile(iphone.core, backup).path),
    );

    const purchase = jest.spyOn(android.phone.services.billing, 'purchase');
    expect(await subscribe(android.core)).toBe('active');
    expect(purchase).not.toHaveBeenCalled();
  });

  test.each(['lapse', 'refund'])(
    'after a %s backups are listed, locked and deletable, until a renewal',
    async event => {
      const app = await startPhone();
      await subscribe(app.core);
      const [first, second] = [await app.uploadOne(), await app.uploadOne()];
      await app.store[event]();
      await expect(downloadBackup(app.core, first)).rejects.toMatchObject(
        failure('subscriptionRequired'),
      );
      expect(isActive(app)).toBe(false);
      await deleteCloudBackup(app.core, second.id);
      const page = await callAs(app.core, app.uid, api => api.listBackups({}));
      expect(page.backups.map(({ id }) => id)).toEqual([first.id]);
      expect([first, second].map(app.stateOf)).toEqual(['synced', 'local']);

      await app.store.renew();
      await until(() => isActive(app) && !unfinished(app));
    },
  );

  test('a download that is cancelled, offline or too big leaves no file', async () => {
    const app = await startPhone();
    await subscribe(app.core);
    const backup = await app.uploadOne();
    const abort = new AbortController();
    const outcome = options =>
      downloadBackup(app.core, backup, options).catch(error => error.code);
    app.slowTo(30, backup);
    const onProgress = () => abort.abort();
    expect(await outcome({ signal: abort.signal, onProgress })).toBe(
      'cancelled',
    );
    app.setOnline(false);
    expect(await outcome()).toBe('offline');
    app.phone.files.setFreeBytes(10);
    expect(await outcome()).toBe('diskFull');
    expect(await app.phone.files.list('/cache/cloud')).toEqual([]);
  });
});

describe('purchases', () => {
  test.each(['cancelled', 'refused', 'pending'])(
    'a %s purchase unlocks nothing',
    async storeAnswer => {
      const app = await startPhone();
      app.settings.setState({ storeAnswer });
      expect(await subscribe(app.core)).toBe(storeAnswer);
      expect(await restorePurchases(app.core)).toBe('nothingToRestore');
    },
  );

  test('a pending purchase counts once it is approved', async () => {
    const app = await startPhone();
    app.settings.setState({ storeAnswer: 'pending' });
    await subscribe(app.core);
    await app.store.approvePending();
    await until(() => !unfinished(app));
    expect(isActive(app)).toBe(true);
  });

  test('an unreachable store is named, and an unreachable server sells nothing', async () => {
    const app = await startPhone();
    app.settings.setState({ storeAnswer: 'unreachable' });
    await expect(subscribe(app.core)).rejects.toMatchObject({
      code: 'storeUnreachable',
    });
    app.settings.setState({ storeAnswer: 'purchased' });
    await app.setSwitches({ fault: 'failure' });
    await expect(subscribe(app.core)).rejects.toMatchObject(
      failure('internal', true),
    );
    expect(unfinished(app)).toBeUndefined();
  });

  test.each([
    ['launch', app => app.restart()],
    ['return to the app', app => app.phone.system.returnToApp()],
  ])(
    'a purchase that missed the server is finished at the next %s',
    async (_, next) => {
      const app = await startPhone();
      const { billing } = app.phone.services;
      const { purchase } = billing;
      billing.purchase = (...order) =>
        app.setSwitches({ fault: 'failure' }).then(() => purchase(...order));
      expect(await subscribe(app.core)).toBe('unconfirmed');
      expect(unfinished(app)).toBeDefined();

      await app.setSwitches({});
      await next(app);
      await until(() => !unfinished(app));
      expect(isActive(app)).toBe(true);
    },
  );

  test('a slow answer from before a purchase does not lock it again', async () => {
    const app = await startPhone();
    const { api } = app.core.cloud;
    const { as } = api;
    const before = await refreshAccount(app.core);
    jest.spyOn(api, 'as').mockImplementation(token => ({
      ...as(token),
      async me() {
        api.as.mockRestore();
        expect(await subscribe(app.core)).toBe('active');
        return before;
      },
    }));
    await refreshAccount(app.core);
    expect(isActive(app)).toBe(true);
  });

  test('a subscription is restored to another account only once its own is deleted', async () => {
    const owner = await startPhone();
    await subscribe(owner.core);
    const other = await startPhone();
    other.settings.setState({ login: owner.login });
    await expect(restorePurchases(other.core)).rejects.toMatchObject(
      failure('purchaseTaken'),
    );
    await deleteAccount(owner.core);
    expect(await restorePurchases(other.core)).toBe('active');
  });
});

describe('deleting', () => {
  test.each([
    ['cloud data', deleteCloudData, 1],
    ['the account', deleteAccount, 0],
  ])('%s leaves the backups on the phone', async (_, remove, accountsLeft) => {
    const app = await startPhone();
    const backup = await app.uploadOne();
    await remove(app.core);
    expect(app.stateOf(backup)).toBe('local');
    expect(await backend.countRows('backups', app.uid)).toBe(0);
    expect(await backend.countRows('accounts', app.uid)).toBe(accountsLeft);
    expect(Boolean(app.account())).toBe(Boolean(accountsLeft));
    expect(Boolean(await keychainOf(app))).toBe(Boolean(accountsLeft));
  });

  test('offline, nothing is deleted and nobody is signed out', async () => {
    const app = await startPhone();
    const backup = await app.uploadOne();
    app.setOnline(false);
    await expect(deleteAccount(app.core)).rejects.toMatchObject(
      failure('offline', true),
    );
    expect(app.account().uid).toBe(app.uid);
    expect(app.stateOf(backup)).toBe('synced');
  });
});

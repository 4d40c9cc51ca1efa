import type { AccountApi } from '../../api/client';
import { ApiError, failedWith } from '../../api/failures';
import type { Core } from '../../store/core';

export function requireOnline(core: Core) {
  if (!core.online.getState()) throw new ApiError('offline');
}

/** The account on this phone, even if its session has expired. */
export async function requireAccount(core: Core) {
  const account = await core.cloud.account.load();
  if (!account) throw new ApiError('signedOut');
  return account;
}

/**
 * Calls the backend as `uid` and nobody else, whoever has signed in since the
 * caller looked. What a refusal says about the account is remembered.
 */
export async function callAs<Answer>(
  core: Core,
  uid: string,
  call: (api: AccountApi) => Promise<Answer>,
): Promise<Answer> {
  const { account, api, session } = core.cloud;
  requireOnline(core);
  const used = await session.read();
  try {
    if (used?.uid !== uid) throw new ApiError('signedOut');
    return await call(api.as(used.token));
  } catch (error) {
    if (failedWith(error, 'signedOut')) {
      const isReplaced = (await session.read())?.token !== used?.token;
      if (!isReplaced) await account.change(uid, () => ({ expired: true }));
    } else if (failedWith(error, 'subscriptionRequired')) {
      await account.change(uid, ({ entitlement }) => ({
        entitlement: { ...entitlement, active: false },
      }));
    }
    throw error;
  }
}

/** Asks the server who is signed in and whether they subscribe. */
export async function refreshAccount(core: Core) {
  const { uid, entitlement: before } = await requireAccount(core);
  const me = await callAs(core, uid, api => api.me());
  await core.cloud.account.change(uid, ({ entitlement }) => ({
    ...me,
    // Closing the store's sheet is a return to the app, so this call races the purchase.
    entitlement:
      entitlement.active && !before.active ? entitlement : me.entitlement,
    expired: false,
  }));
  return me;
}

export async function isCloudEmpty(core: Core) {
  const { uid } = await requireAccount(core);
  const page = await callAs(core, uid, api => api.listBackups({ limit: 1 }));
  return page.backups.length === 0;
}

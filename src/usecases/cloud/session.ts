import type { CodeProof, Me, Session, SignIn } from '../../api/schemas';
import { YEARLY_PRODUCT_ID } from '../../config/release';
import { Problem } from '../../domain/problem';
import { cloudListKey } from '../../store/cloudState';
import type { Core } from '../../store/core';
import { listBackups } from '../backups/catalog';
import { callAs, requireAccount, requireOnline } from './calls';
import { isFor, markLocal } from './cloudMarks';
import { removeDownload } from './download';

/** If the server is not told, the session runs out there: nobody has its token. */
function revoke(core: Core, { token }: Session) {
  if (!core.online.getState()) return;
  core.cloud.api
    .as(token)
    .signOut()
    .catch(() => {});
}

/** Clears away whatever belongs to an account other than the one signed in. */
export async function forgetOtherAccounts(core: Core) {
  const { account, queryClient, session } = core.cloud;
  const uid = (await account.load())?.uid;
  await markLocal(core, backup => !uid || !isFor(uid, backup));
  // The keychain outlives an uninstall on iOS, and a new install starts signed out.
  const leftover = uid ? undefined : await session.read();
  if (leftover) {
    await session.remove();
    revoke(core, leftover);
    queryClient.removeQueries({ queryKey: cloudListKey() });
    await removeDownload(core);
  }
}

export async function signIn(core: Core, proof: SignIn) {
  const { account, api, queue, session } = core.cloud;
  requireOnline(core);
  const opened = await api.signIn(proof);
  const { token, uid, signedInAt } = opened;
  const last = await account.load();
  // The proof is spent, so the sign-in stands even if these details must wait.
  const me = await api
    .as(token)
    .me()
    .catch((): Me => ({
      uid,
      providers: [proof.provider],
      emails: [],
      entitlement:
        last?.uid === uid
          ? last.entitlement
          : { active: false, productId: YEARLY_PRODUCT_ID },
    }));
  const earlier = (await listBackups(core)).map(({ id }) => id);
  // Signing in again is also the cure for a keychain entry that cannot be read.
  const replaced = await session.read().catch(() => undefined);
  await session.write(opened);
  if (replaced) revoke(core, replaced);
  await markLocal(core, backup => !isFor(uid, backup));
  queue.setState({ obstacle: undefined });
  await account.update(known => ({
    ...(known?.uid === uid ? known : { consideredIds: earlier, refusals: {} }),
    ...me,
    signedInAt,
    expired: false,
  }));
  return me;
}

/** With Apple on an iPhone, and with Google on Android. */
export async function signInWithPlatform(core: Core) {
  requireOnline(core);
  const proof = await core.services.signIn.requestToken().catch(cause => {
    throw new Problem('signInFailed', {}, { cause });
  });
  if (!proof) throw new Problem('cancelled');
  return signIn(core, proof);
}

export async function requestCode(core: Core, email: string, language: string) {
  requireOnline(core);
  return core.cloud.api.requestCode(email, language);
}

/** Lets the address that got the code open this account on any phone. */
export async function addEmail(core: Core, proof: CodeProof) {
  const { uid } = await requireAccount(core);
  const me = await callAs(core, uid, api => api.addEmail(proof));
  await core.cloud.account.change(uid, () => me);
}

/** Needs no connection. Uploads that were waiting are dropped. */
export async function signOut(core: Core) {
  await core.cloud.account.update(() => null);
  await forgetOtherAccounts(core);
}

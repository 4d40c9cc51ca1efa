import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
} from '@apple/app-store-server-library';
import { JWT } from 'google-auth-library';
import { APPLE_ID_URL } from './accounts/appleGrants';
import { publishedKeys } from './accounts/identityTokens';
import type { Collaborators } from './context';
import { createAppStore } from './purchases/appStore';
import {
  createPlayStore,
  PLAY_API_URL,
  PLAY_SCOPE,
} from './purchases/playStore';
import { STORE_TIMEOUT_MS } from './purchases/StoreClient';
import type { Settings } from './settings';

const CHECK_REVOCATION_ONLINE = true;

const connectAppStore = (settings: NonNullable<Settings['appStore']>) =>
  createAppStore(
    settings.APP_STORE_ENVIRONMENTS.map(environment => ({
      api: new AppStoreServerAPIClient(
        settings.APP_STORE_KEY_FILE,
        settings.APP_STORE_KEY_ID,
        settings.APP_STORE_ISSUER_ID,
        settings.APP_STORE_BUNDLE_ID,
        environment,
      ),
      verifier: new SignedDataVerifier(
        settings.APP_STORE_ROOT_FILES,
        CHECK_REVOCATION_ONLINE,
        environment,
        settings.APP_STORE_BUNDLE_ID,
        settings.APP_STORE_APP_ID,
      ),
    })),
  );

function connectPlay(settings: NonNullable<Settings['play']>) {
  const auth = new JWT({
    email: settings.PLAY_KEY_FILE.client_email,
    key: settings.PLAY_KEY_FILE.private_key,
    scopes: [PLAY_SCOPE],
    transporterOptions: { timeout: STORE_TIMEOUT_MS },
  });
  return createPlayStore(auth, PLAY_API_URL, settings.PLAY_PACKAGE_NAME);
}

/** The real Apple and Google, as far as the settings name them. */
export const connectPlatforms = ({
  appleSignIn,
  googleSignIn,
  appStore,
  play,
}: Settings): Pick<
  Collaborators,
  'identityKeys' | 'appleClient' | 'stores'
> => ({
  identityKeys: {
    apple: appleSignIn && publishedKeys('apple', [appleSignIn.APPLE_CLIENT_ID]),
    google:
      googleSignIn && publishedKeys('google', googleSignIn.GOOGLE_CLIENT_IDS),
  },
  appleClient: appleSignIn && {
    url: APPLE_ID_URL,
    clientId: appleSignIn.APPLE_CLIENT_ID,
    teamId: appleSignIn.APPLE_TEAM_ID,
    keyId: appleSignIn.APPLE_KEY_ID,
    key: appleSignIn.APPLE_KEY_FILE,
  },
  stores: {
    apple: appStore && connectAppStore(appStore),
    google: play && connectPlay(play),
  },
});

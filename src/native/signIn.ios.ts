import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { PlatformSignIn } from '../services/PlatformSignIn';
import { hasCode } from './hasCode';

export const signIn: PlatformSignIn = {
  provider: 'apple',
  async requestToken() {
    try {
      // The library makes a random nonce, and gives Apple its SHA-256.
      const { identityToken, nonce, authorizationCode } =
        await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [],
        });
      if (!identityToken) throw new Error('Apple gave no identity token.');
      return {
        provider: 'apple',
        idToken: identityToken,
        nonce,
        authorizationCode: authorizationCode ?? undefined,
      };
    } catch (error) {
      if (hasCode(error, appleAuth.Error.CANCELED)) return undefined;
      throw error;
    }
  },
};

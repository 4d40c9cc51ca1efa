import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GOOGLE_WEB_CLIENT_ID } from '../config/release';
import type { PlatformSignIn } from '../services/PlatformSignIn';

/** Android's sign-in. Metro gives an iPhone signIn.ios.ts instead. */
export const signIn: PlatformSignIn = {
  provider: 'google',
  async requestToken() {
    GoogleSignin.configure({ webClientId: GOOGLE_WEB_CLIENT_ID });
    await GoogleSignin.hasPlayServices();
    const { data } = await GoogleSignin.signIn();
    if (!data) return undefined;
    const { idToken } = data;
    if (!idToken) {
      throw new Error('Google gave no token. Is GOOGLE_WEB_CLIENT_ID set?');
    }
    // The server accepts a token once, so Google must not hand this one out again.
    await GoogleSignin.clearCachedAccessToken(idToken);
    await GoogleSignin.signOut();
    return { provider: 'google', idToken };
  },
};

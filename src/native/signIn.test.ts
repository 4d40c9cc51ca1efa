import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signIn as google } from './signIn';
import { signIn as apple } from './signIn.ios';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    performRequest: jest.fn(),
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    clearCachedAccessToken: jest.fn(),
    signOut: jest.fn(),
  },
}));

afterEach(() => jest.resetAllMocks());

describe('Apple', () => {
  test('gives the token with the nonce and the code that the server needs', async () => {
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      authorizationCode: 'code',
      nonce: 'nonce',
    });
    expect(await apple.requestToken()).toEqual({
      provider: 'apple',
      idToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
    });
  });

  test('tells a closed sheet from a failure', async () => {
    appleAuth.performRequest.mockRejectedValueOnce({ code: '1001' });
    expect(await apple.requestToken()).toBeUndefined();
    appleAuth.performRequest.mockRejectedValueOnce({ code: '1004' });
    await expect(apple.requestToken()).rejects.toEqual({ code: '1004' });
  });

  test('fails on an answer without a token', async () => {
    appleAuth.performRequest.mockResolvedValue({ identityToken: null });
    await expect(apple.requestToken()).rejects.toThrow('no identity token');
  });
});

describe('Google', () => {
  const answer = idToken => ({ type: 'success', data: { idToken } });

  test('gives a token and forgets it, so that the next is a new one', async () => {
    GoogleSignin.signIn.mockResolvedValue(answer('token'));
    expect(await google.requestToken()).toEqual({
      provider: 'google',
      idToken: 'token',
    });
    expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith('token');
    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  test('gives nothing when the sheet is closed', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await google.requestToken()).toBeUndefined();
  });

  test('names the setting when the answer has no token', async () => {
    GoogleSignin.signIn.mockResolvedValue(answer(null));
    await expect(google.requestToken()).rejects.toThrow('GOOGLE_WEB_CLIENT_ID');
  });
});

export type IdentityToken =
  | {
      provider: 'apple';
      idToken: string;
      /** The token's nonce claim is the SHA-256 of this, in hex. */
      nonce: string;
      /** Lets the server revoke the grant when the account is deleted. */
      authorizationCode?: string;
    }
  | { provider: 'google'; idToken: string };

/** Sign in with Apple on an iPhone, and with Google on Android. */
export interface PlatformSignIn {
  provider: IdentityToken['provider'];
  /** Undefined when the user cancelled. */
  requestToken(): Promise<IdentityToken | undefined>;
}

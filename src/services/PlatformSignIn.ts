export type IdentityToken =
  /** The token's nonce claim is the SHA-256 of `nonce`, in hex. */
  | { provider: 'apple'; idToken: string; nonce: string }
  | { provider: 'google'; idToken: string };

/** Sign in with Apple on an iPhone, and with Google on Android. */
export interface PlatformSignIn {
  provider: IdentityToken['provider'];
  /** Undefined when the user cancelled. */
  requestToken(): Promise<IdentityToken | undefined>;
}

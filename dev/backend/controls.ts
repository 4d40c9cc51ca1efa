import { z } from 'zod';
import type {
  PurchaseProof,
  StoreEntitlement,
} from '../../src/services/Billing';
import type { IdentityToken } from '../../src/services/PlatformSignIn';

// The client of the /dev routes. It runs in the browser as well as on Node.

export const switchesSchema = z.object({
  /** Added before every request. */
  delayMs: z.int().min(0).max(600_000).default(0),
  /**
   * `stall` holds requests until the switches change; `failure` answers 500;
   * `401` refuses every call that carries a session; `403` refuses downloads.
   */
  fault: z.enum(['none', 'stall', 'failure', '401', '403']).default('none'),
});
export type Switches = z.infer<typeof switchesSchema>;

export interface InboxMessage {
  to: string;
  subject: string;
  text: string;
  code?: string;
  receivedAt: string;
}

/** The API's address for one phone: its requests obey the switches set under that name. */
export const phoneApiUrl = (backendUrl: string, phone: string) =>
  `${backendUrl}/phones/${encodeURIComponent(phone)}`;

export function createDevControls(backendUrl: string) {
  async function call<T>(
    method: string,
    path: string[],
    body?: object,
  ): Promise<T> {
    const url = [backendUrl, 'dev', ...path.map(encodeURIComponent)].join('/');
    const response = await fetch(url, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${url}: ${await response.text()}`);
    return response.json() as Promise<T>;
  }

  return {
    /** Any text is a test login, and the same one opens the same account. */
    issueToken: (provider: IdentityToken['provider'], login: string) =>
      call<IdentityToken>('POST', ['tokens'], { provider, login }),

    /** An Apple ID or Google account, as its app store knows it. */
    storeAccount(store: PurchaseProof['store'], name: string) {
      const path = ['stores', store, name];
      return {
        read: () => call<StoreEntitlement>('GET', path),
        buy: (uid: string) =>
          call<Required<StoreEntitlement>>('POST', [...path, 'buy'], { uid }),
        renew: () => call<StoreEntitlement>('POST', [...path, 'renew']),
        lapse: () => call<StoreEntitlement>('POST', [...path, 'lapse']),
        refund: () => call<StoreEntitlement>('POST', [...path, 'refund']),
      };
    },

    /** Newest first; everyone's mail when `to` is left out. */
    readInbox: (to?: string) =>
      call<InboxMessage[]>('GET', to ? ['inbox', to] : ['inbox']),

    /** A scope is a phone's name, as given to `phoneApiUrl`, or an account's uid. */
    readSwitches: (scope: string) => call<Switches>('GET', ['switches', scope]),
    /** A switch that is left out is turned off. */
    setSwitches: (scope: string, switches: Partial<Switches>) =>
      call<Switches>('PUT', ['switches', scope], switches),
  };
}

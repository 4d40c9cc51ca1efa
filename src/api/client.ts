import type { z } from 'zod';
import type { PurchaseProof } from '../services/Billing';
import type { JobOptions } from '../services/pacing';
import type { CloudServices } from '../services/Services';
import type { Transfers } from '../services/Transfers';
import { ApiError, readRefusal } from './failures';
import {
  backupPageSchema,
  challengeSchema,
  cloudBackupSchema,
  entitlementSchema,
  meSchema,
  sessionSchema,
  type CloudBackup,
  type CodeProof,
  type SignIn,
} from './schemas';
import { watchProgress } from './watchProgress';

const PATIENCE_MS = 30_000;

type Query = Record<string, string | number | boolean | undefined>;

const queryString = (query: Query) =>
  Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join('&');

/** A success that the schema rejects did not come from our server. */
const readAs =
  <Value>(schema: z.ZodType<Value>) =>
  (body: string) => {
    try {
      return schema.parse(JSON.parse(body));
    } catch (cause) {
      throw new ApiError('unavailable', 0, { cause });
    }
  };

export type AccountApi = ReturnType<ReturnType<typeof createApiClient>['as']>;

/** The backend's routes. Each rejects with an `ApiError`, unless it was cancelled. */
export function createApiClient(
  { apiUrl, transfers }: Pick<CloudServices, 'apiUrl' | 'transfers'>,
  patienceMs = PATIENCE_MS,
) {
  function connect(headers: Record<string, string>) {
    function bodyOf({ status, body }: { status: number; body: string }) {
      if (status < 200 || status > 299) throw readRefusal(status, body);
      return body;
    }
    return {
      call: (method: string, route: string, json?: object) =>
        watchProgress(patienceMs, {}, async ({ signal }) => {
          const response = await fetch(apiUrl + route, {
            method,
            headers: { ...headers, 'Content-Type': 'application/json' },
            body: JSON.stringify(json),
            signal,
          });
          return { status: response.status, body: await response.text() };
        }).then(bodyOf),

      transfer: (
        way: keyof Transfers,
        route: string,
        path: string,
        options: JobOptions,
      ) =>
        watchProgress(patienceMs, options, watch =>
          transfers[way]({
            ...watch,
            url: apiUrl + route,
            headers: { ...headers, 'Content-Type': 'application/octet-stream' },
            path,
          }),
        ).then(bodyOf),
    };
  }

  function as(token: string) {
    const { call, transfer } = connect({ Authorization: `Bearer ${token}` });
    return {
      signOut: () => call('DELETE', '/auth/session'),
      me: () => call('GET', '/me').then(readAs(meSchema)),
      addEmail: (proof: CodeProof) =>
        call('POST', '/me/emails', proof).then(readAs(meSchema)),
      claimPurchase: (proof: PurchaseProof) =>
        call('POST', '/me/purchases', proof).then(readAs(entitlementSchema)),
      deleteData: () => call('DELETE', '/me/data'),
      deleteAccount: () => call('DELETE', '/me'),
      listBackups: (page: { cursor?: string; limit?: number }) =>
        call('GET', `/backups?${queryString(page)}`).then(
          readAs(backupPageSchema),
        ),
      deleteBackup: (id: string) => call('DELETE', `/backups/${id}`),
      download: (id: string, path: string, options: JobOptions) =>
        transfer('download', `/backups/${id}`, path, options),
      upload(backup: CloudBackup, path: string, options: JobOptions) {
        const { contactCount, createdAt, kind, partial, withoutNotes } = backup;
        const facts = { contactCount, createdAt, kind, partial, withoutNotes };
        const route = `/backups/${backup.id}?${queryString(facts)}`;
        return transfer('upload', route, path, options).then(
          readAs(cloudBackupSchema),
        );
      },
    };
  }

  const guest = connect({});
  return {
    requestCode: (email: string, language: string) =>
      guest
        .call('POST', '/auth/code', { email, language })
        .then(readAs(challengeSchema)),
    signIn: (proof: SignIn) =>
      guest.call('POST', '/auth/session', proof).then(readAs(sessionSchema)),
    /** The routes that need a session. */
    as,
  };
}

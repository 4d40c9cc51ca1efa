import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { stringify } from 'node:querystring';
import { json } from 'node:stream/consumers';
import { createDevControls } from '../../dev/backend/controls';
import { sessionSchema } from '../../src/api/schemas';

type Query = Record<string, string | number | boolean>;

function uploadPath(id: string, query: Query) {
  const fields = { createdAt: new Date().toISOString(), ...query };
  return `/backups/${id}?${stringify(fields)}`;
}

/** Calls the API as one phone would, and gives each answer's status and body. */
export function createClient(url: string, token?: string) {
  const session: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};

  const open = (
    method: string,
    path: string,
    body?: Buffer | string,
    headers = {},
  ) =>
    fetch(url + path, {
      method,
      body: body as BodyInit,
      headers: { ...session, ...headers },
    });

  async function send(...parts: Parameters<typeof open>) {
    const response = await open(...parts);
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = headers.get('Content-Type')?.includes('json');
    return {
      status,
      headers,
      bytes,
      body: isJson ? JSON.parse(String(bytes)) : undefined,
    };
  }

  return {
    open,
    send,
    get: (path: string) => send('GET', path),
    delete: (path: string) => send('DELETE', path),
    post: (path: string, body: object) =>
      send('POST', path, JSON.stringify(body), {
        'Content-Type': 'application/json',
      }),
    list: async () => (await send('GET', '/backups?limit=200')).body.backups,

    upload: (
      cards: Buffer[],
      { id = randomUUID(), ...query }: Query = {},
      headers = {},
    ) =>
      send(
        'PUT',
        uploadPath(String(id), { contactCount: cards.length, ...query }),
        Buffer.concat(cards),
        headers,
      ),

    /** An upload whose body the caller writes bit by bit. */
    beginUpload(contactCount: number, headers = {}) {
      const id = randomUUID();
      const body = request(url + uploadPath(id, { contactCount }), {
        method: 'PUT',
        headers: { ...session, ...headers },
      });
      const answer = new Promise<{ status?: number; body?: unknown }>(
        resolve => {
          body.on('error', () => resolve({}));
          body.on('response', async response =>
            resolve({
              status: response.statusCode,
              body: await json(response),
            }),
          );
        },
      );
      body.flushHeaders();
      return { id, body, answer };
    },
  };
}

export type Client = ReturnType<typeof createClient>;

/** A phone signed in to a development backend; to a new account by default. */
export async function signIn(url: string, login: string = randomUUID()) {
  const identity = await createDevControls(url).issueToken('apple', login);
  const { body } = await createClient(url).post('/auth/session', identity);
  const session = sessionSchema.parse(body);
  return { ...session, ...createClient(url, session.token) };
}

export async function subscribe(url: string) {
  const user = await signIn(url);
  const storeAccount = createDevControls(url).storeAccount(
    'apple',
    randomUUID(),
  );
  const { proof } = await storeAccount.buy(user.uid);
  await user.post('/me/purchases', proof);
  return { ...user, storeAccount, proof };
}

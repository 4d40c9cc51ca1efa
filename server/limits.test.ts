import { Readable } from 'node:stream';
import { startInbox } from '../dev/backend/inbox';
import { MAX_UPLOAD_CARDS } from '../src/api/schemas';
import { expectRefusal, useBackend } from './test/backend';
import { createClient, subscribe } from './test/client';
import { startServerProcess } from './test/serverProcess';

const HEAP_MEGABYTES = 96;
const backend = useBackend();
let inbox, server, user;

beforeAll(async () => {
  inbox = await startInbox();
  server = await startServerProcess(
    { DATABASE_URL: backend.database.url, SMTP_URL: inbox.smtpUrl },
    [`--max-old-space-size=${HEAP_MEGABYTES}`],
  );
  user = createClient(server.url, (await subscribe(backend.url)).token);
});
afterAll(() => Promise.all([server.stop('SIGKILL'), inbox.close()]));

function* endless(start, repeated) {
  const block = Buffer.from(repeated.repeat(1_000_000 / repeated.length));
  yield Buffer.from(start);
  for (;;) yield block;
}

it.each([
  ['tooLarge', 'BEGIN:VCARD\r\nNOTE:', 'a'],
  ['countMismatch', '\r\n', 'BEGIN:VCARD\r\nFN:A\r\nEND:VCARD\r\n'],
])(
  'answers %s to an upload without an end, within a small heap',
  async (code, start, repeated) => {
    const upload = user.beginUpload(MAX_UPLOAD_CARDS);
    Readable.from(endless(start, repeated)).pipe(upload.body);
    await expectRefusal(upload.answer, code);
    upload.body.destroy();
    expect(await user.list()).toEqual([]);
  },
);

it('refuses an oversized JSON body', () =>
  expectRefusal(
    user.post('/me/purchases', { token: 'a'.repeat(1_000_000) }),
    'tooLarge',
  ));

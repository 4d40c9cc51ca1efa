import { startInbox } from '../../dev/backend/inbox';
import { createSmtpMailer } from '../mail/mailer';
import { expectRefusal, useBackend } from '../test/backend';
import { createClient, signIn } from '../test/client';

const backend = useBackend();
const prove = proof => backend.guest.post('/auth/session', proof);
const mistyped = proof => ({
  ...proof,
  code: proof.code === '000000' ? '000001' : '000000',
});

describe('e-mail codes', () => {
  it('open one account for an address, however it is typed', async () => {
    const first = await prove(await backend.receiveCode('ana@example.com'));
    const second = await prove(await backend.receiveCode(' Ana@Example.COM '));
    expect(first.status).toBe(201);
    expect(second.body.uid).toBe(first.body.uid);
  });

  it('work once, also after a slip and when sent twice at once', async () => {
    const proof = await backend.receiveCode('once@example.com');
    await expectRefusal(prove(mistyped(proof)), 'wrongCode');
    const answers = await Promise.all([prove(proof), prove(proof)]);
    expect(answers.map(answer => answer.status).sort()).toEqual([201, 400]);
  });

  it('allow five tries, however fast they come', async () => {
    const proof = await backend.receiveCode('tries@example.com');
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => prove(mistyped(proof))),
    );
    expect(
      answers.filter(({ body }) => body.code === 'wrongCode'),
    ).toHaveLength(5);
    await expectRefusal(prove(proof), 'codeExpired');
  });

  it('expire', async () => {
    const proof = await backend.receiveCode('late@example.com');
    await backend.sql(
      "UPDATE email_codes SET expires_at = expires_at - interval '10 minutes'",
    );
    await expectRefusal(prove(proof), 'codeExpired');
  });

  it("come in each of the app's languages, and otherwise in English", async () => {
    const languages =
      'en es fr it de pt-BR zh-Hans zh-Hant ja ko nl ru tr ar he constructor'.split(
        ' ',
      );
    const texts = await Promise.all(
      languages.map(async language => {
        const email = `${language}@example.com`;
        const proof = await backend.receiveCode(email, language);
        expect((await prove(proof)).status).toBe(201);
        const [{ text }] = await backend.dev.readInbox(email);
        return text.replace(proof.code, '');
      }),
    );
    expect(new Set(texts).size).toBe(15);
    expect(texts.at(-1)).toBe(texts[0]);
    expect(texts[languages.indexOf('ru')]).toContain('Ваш код');
  });

  it.each([
    '',
    'ana',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('are not sent to %j', email =>
    expectRefusal(
      backend.guest.post('/auth/code', { email }),
      'invalidRequest',
    ),
  );

  it('are reported as unsent when the mail server is down', async () => {
    const inbox = await startInbox();
    const url = await backend.start({
      mailer: createSmtpMailer(inbox.smtpUrl, 'a@example.com'),
    });
    await inbox.close();
    await expectRefusal(
      createClient(url).post('/auth/code', { email: 'b@example.com' }),
      'unavailable',
    );
  });
});

describe('sessions', () => {
  const age = (uid, days) =>
    backend.sql(
      'UPDATE sessions SET expires_at = expires_at - make_interval(days => $2) WHERE uid = $1',
      [uid, days],
    );

  it('end on sign-out, one phone at a time', async () => {
    const phone = await signIn(backend.url, 'dana');
    const tablet = await signIn(backend.url, 'dana');
    expect((await phone.delete('/auth/session')).status).toBe(204);
    await expectRefusal(phone.get('/me'), 'signedOut');
    expect((await tablet.get('/me')).status).toBe(200);
  });

  it('last while in use and expire after 90 idle days', async () => {
    const user = await signIn(backend.url);
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
      [0, 401],
    ]) {
      await age(user.uid, days);
      expect((await user.get('/me')).status).toBe(status);
    }
  });
});

it('stores no session token, challenge or code', async () => {
  const { token } = await signIn(backend.url);
  const { challenge, code } = await backend.receiveCode('hashed@example.com');
  const rows = await backend.sql('SELECT * FROM sessions, email_codes');
  const stored = rows.flatMap(Object.values).join();
  for (const secret of [token, challenge, code])
    expect(stored).not.toContain(secret);
});

it.each([
  ['invalidRequest', '{"provider":', {}],
  ['invalidRequest', '['.repeat(5000) + ']'.repeat(5000), {}],
  ['invalidRequest', '{}', { 'Content-Type': 'text/plain' }],
  ['tooLarge', JSON.stringify({ idToken: 'x'.repeat(20_000) }), {}],
  ['unsupportedEncoding', '{}', { 'Content-Encoding': 'gzip' }],
])('answers %s to bad JSON body %#', async (code, body, more) => {
  const headers = { 'Content-Type': 'application/json', ...more };
  await expectRefusal(
    backend.guest.send('POST', '/auth/session', body, headers),
    code,
  );
});

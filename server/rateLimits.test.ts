import { expectRefusal, useBackend } from './test/backend';
import { makeCards } from './test/cards';
import { createClient, signIn } from './test/client';

const perHour = points => ({ points, duration: 3600 });
const options = {
  trustedProxies: 1,
  rates: {
    codesPerNetwork: perHour(1),
    uploadsPerAccount: perHour(2),
    uploadMegabytesPerAccount: perHour(3),
  },
};
const backend = useBackend(() => options);
let urls;
beforeAll(async () => {
  urls = [backend.url, await backend.start(options)];
});

const askForCode = (url, email, from) =>
  createClient(url).send('POST', '/auth/code', JSON.stringify({ email }), {
    'Content-Type': 'application/json',
    'X-Forwarded-For': from,
  });

it('sends an address five codes an hour, over all servers and networks', async () => {
  const ask = turn =>
    askForCode(urls[turn % 2], 'ana@example.com', `192.0.2.${turn}`);
  for (const turn of [1, 2, 3, 4, 5])
    expect((await ask(turn)).status).toBe(201);

  const refused = await ask(6);
  await expectRefusal(refused, 'rateLimited');
  expect(refused.body.retryAfterSeconds).toBeGreaterThan(0);
  expect(refused.headers.get('Retry-After')).toBe(
    String(refused.body.retryAfterSeconds),
  );
});

it.each([
  ['an IPv6 /64', '2001:db8::1', '2001:db8::2'],
  [
    'a client that names an address of its own',
    '203.0.113.1',
    '198.51.100.7, 203.0.113.1',
  ],
])('counts %s as one network', async (_name, first, second) => {
  expect((await askForCode(urls[0], 'b@example.com', first)).status).toBe(201);
  await expectRefusal(
    askForCode(urls[1], 'c@example.com', second),
    'rateLimited',
  );
});

it("limits one account's uploads over all servers, and nobody else's", async () => {
  const user = await signIn(urls[0]);
  for (const url of urls)
    await createClient(url, user.token).upload(makeCards(1));
  await expectRefusal(user.upload(makeCards(1)), 'rateLimited');
  expect((await (await signIn(urls[0])).upload(makeCards(1))).status).toBe(201);
});

it('counts the bytes of an upload that states no length', async () => {
  const upload = (await signIn(urls[0])).beginUpload(2);
  upload.body.write(makeCards(1, 3_000_000)[0]);
  await expectRefusal(upload.answer, 'rateLimited');
  upload.body.destroy();
});

import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { readSettings } from './settings';

const required = {
  DATABASE_URL: 'postgres://db.example/tidykin',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'codes@example.com',
};

it('reads the example file', () => {
  const settings = readSettings(parseEnv(readFileSync('.env.example', 'utf8')));
  expect(settings).toMatchObject({ base: { PORT: 8080 }, appStore: undefined });
});

it('splits lists', () => {
  const { googleSignIn } = readSettings({
    ...required,
    GOOGLE_CLIENT_IDS: 'a, b',
  });
  expect(googleSignIn.GOOGLE_CLIENT_IDS).toEqual(['a', 'b']);
});

it('names every fault and no secret', () => {
  const read = () =>
    readSettings({ DATABASE_URL: 'mysql://u:hunter2@h', PORT: 'x' });
  expect(read).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PORT/s);
  expect(read).not.toThrow(/hunter2/);
});

it.each([
  [{ APPLE_CLIENT_ID: 'com.tidykin' }, 'APPLE_KEY_FILE: must be set'],
  [{ PLAY_PACKAGE_NAME: 'com.tidykin' }, 'PLAY_KEY_FILE: must be set'],
  [{ PLAY_KEY_FILE: 'package.json' }, "a service account's JSON key"],
  [{ APP_STORE_KEY_FILE: 'missing.p8' }, 'missing.p8 must be a readable file'],
  [{ APP_STORE_ENVIRONMENTS: 'LocalTesting' }, 'APP_STORE_ENVIRONMENTS'],
])('refuses %j', (more, message) => {
  expect(() => readSettings({ ...required, ...more })).toThrow(message);
});

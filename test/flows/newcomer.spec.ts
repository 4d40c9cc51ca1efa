import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createThrowawayDatabase } from '../../dev/backend/database';
import { expect, test as base } from '../support/fixtures';

const test = base.extend({
  /** The address that `npm run dev` prints. Using `phone` fails the test on a console error. */
  async address({ phone: _phone }, use) {
    const database = await createThrowawayDatabase();
    const dev = spawn('npm', ['run', 'dev'], {
      env: {
        ...process.env,
        NODE_ENV: 'development',
        DATABASE_URL: database.url,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
      detached: true,
    });
    let printed = '';
    dev.stdout.on('data', text => (printed += text));
    try {
      await expect
        .poll(() => printed, { timeout: 60_000 })
        .toContain('Tidykin is running at');
      await use(/http:\S+/.exec(printed)[0]);
    } finally {
      process.kill(-dev.pid);
      await once(dev, 'close');
      await database.drop();
    }
  },
});

test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

test('a newcomer’s first minutes with npm run dev', async ({
  address,
  page,
}) => {
  test.slow();
  const app = page.frameLocator('iframe');
  const panel = page.getByRole('complementary');
  const tap = name => app.getByRole('button', { name }).last().click();
  const told = text => expect(app.getByRole('status')).toContainText(text);

  await page.goto(address);
  // The first load waits for Vite to bundle the libraries.
  await app
    .getByRole('button', { name: 'Continue' })
    .click({ timeout: 150_000 });
  await tap('Back up now');
  await told(/\d{3} contacts backed up and verified/);

  for (const name of ['Dialer', 'Groups', 'Favorites'])
    await app.getByRole('tab', { name }).click();
  await tap('Call Mama');
  await expect(panel).toContainText('tel:+14155550102');

  await app.getByRole('tab', { name: 'Tools' }).click();
  await tap(/^Cleanup/);
  await tap('Merge all');
  await tap(/^Merge \d+ clear sets/);
  await told(/\d+ sets merged/);
  await tap(/^Back$/);

  await tap('Settings');
  await tap(/^Sign in$/);
  await app
    .getByRole('textbox', { name: 'Email address' })
    .fill('new@mail.example');
  await tap('Email me a code');
  const [code] = /\d{6}/.exec(
    await panel
      .getByText(/^\D*\d{6}\D*$/)
      .first()
      .innerText(),
  );
  await app.getByRole('textbox', { name: 'Code' }).fill(code);
  await page.keyboard.press('Enter');
  await told('Signed in');

  const chooser = page.waitForEvent('filechooser');
  await panel.getByRole('button', { name: 'Load your own .vcf' }).click();
  const buffer = Buffer.from(
    'BEGIN:VCARD\nVERSION:3.0\nFN:Own File\nEND:VCARD\n',
  );
  await (
    await chooser
  ).setFiles({ name: 'own.vcf', mimeType: 'text/vcard', buffer });
  await expect(panel).toContainText('The phone now holds 1');
  await page.reload();
  await app.getByRole('tab', { name: 'Contacts' }).click();
  await expect(app.getByRole('button', { name: 'Own File' })).toBeVisible();
});

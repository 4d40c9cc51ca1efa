import { person } from '../support/people';
import { vcardOf } from '../support/restoring';
import { scene } from '../support/scene';

const contacts = [
  person('Ana Ruiz', { mobile: '+34 600 111 222', company: 'Zenith' }),
  person('Bob Stone', { mobile: '+1 202 555 0143' }),
  person('Mary Roman', { mobile: '+1 202 555 0177' }),
  person('Hana Sato', { mobile: '+81 90 1234 5678' }),
];

const cardOf = (name: string, mobile: string, ...lines: string[]) =>
  vcardOf(`FN:${name}`, `TEL;TYPE=CELL:${mobile}`, ...lines);

const text = [
  cardOf('Ana Ruiz', '+34 600 111 222', 'ORG:Acme', 'EMAIL:ana@example.org'),
  cardOf('Bob Stone', '+1 202 555 0199'),
  cardOf('Mark Roman', '+1 202 555 0178'),
  cardOf('Hana Sato', '+81 90 1234 5678', 'CATEGORIES:Choir'),
  cardOf('Cleo Marsh', '+44 7700 900123', 'GENDER:F', 'CATEGORIES:Choir'),
  cardOf('Dev Rao', '+44 7700 900456', 'PHOTO;ENCODING=b:*'),
  cardOf('Edda Voss', '+49 151 2345 6789'),
  cardOf('Femi Obi', '+234 802 123 4567'),
].join('');

scene('import', async (phone, capture) => {
  const { t, tap, page } = phone;
  const open = async (part: string) =>
    page
      .getByRole('button', { name: await t(`restore.parts.${part}`) })
      .first()
      .click();
  const closeSheet = async () => tap(t('common.close'), await phone.dialog());

  await phone.open({ contacts });
  await phone.tab('Tools');
  await phone.willPick({ name: 'Addresses.csv', text: 'Name,Phone' });
  await tap(t('tools.import'));
  await phone.see(t('restore.refused'));
  await capture('restore-refused');
  await phone.willPick({ name: 'Old phone.vcf', text });
  await tap(t('restore.anotherFile'));
  await phone.see(t('restore.saveTo'));
  await capture('restore-preview');
  await tap(t('restore.saveTo'));
  await capture('restore-account');
  await closeSheet();
  await page.getByRole('button', { name: 'Bob Stone' }).last().click();
  await capture('restore-doubt');
  await closeSheet();
  await page.getByRole('switch').click();
  await page.mouse.wheel(0, 2000);
  await capture('restore-replace');
  await page.getByRole('button', { name: 'Ana Ruiz' }).last().click();
  await capture('restore-changes');
  await closeSheet();
  for (const part of ['missing', 'remarks']) {
    await open(part);
    await capture(`restore-${part}`);
    await tap(t('common.back'));
  }
});

scene('import of a group', async (phone, capture) => {
  await phone.open({ contacts, access: 'limited' });
  await phone.tab('Groups');
  await phone.willPick({ name: 'Book club.vcf', text: text.slice(0, -20) });
  await phone.tap(phone.t('groups.import'));
  await phone.see(phone.t('restore.saveTo'));
  await capture('restore-group');
});

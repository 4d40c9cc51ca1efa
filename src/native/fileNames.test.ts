import fc from 'fast-check';
import { fromFileUrl, nameInUrl, safeFileName, toFileUrl } from './fileNames';

test.each([
  ['contacts-20270107-0930.vcf', 'contacts-20270107-0930.vcf'],
  ['家族 100% #1.VCF', '家族 100% #1.vcf'],
  ['../../Sales/EMEA.vcf', 'Sales EMEA.vcf'],
  ['a\u202efdp\n', 'a fdp.vcf'],
  ['...vcf', 'contacts.vcf'],
])('%j is shared as %j', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});

test('any name becomes one visible file that survives a URL', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', size: 'large' }), name => {
      const safe = safeFileName(name);
      expect(safe).toMatch(/^[^./][^/]*\.vcf$/);
      expect(Buffer.byteLength(safe)).toBeLessThanOrEqual(255);
      const { pathname } = new URL(toFileUrl(`/cache/${safe}`));
      expect(fromFileUrl(`file://${pathname}`)).toBe(`/cache/${safe}`);
    }),
  );
});

test.each([
  ['file:///Inbox/My%20Team%20%231.vcf', 'My Team #1.vcf'],
  ['content://files/document/primary%3ADownload%2FTeam.vcf?v=2', 'Team.vcf'],
  ['content://mail/attachments/42', 'contacts.vcf'],
])('%s is shown as %s', (url, name) => {
  expect(nameInUrl(url)).toBe(name);
});

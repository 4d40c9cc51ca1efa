import { vcardFileName } from './fileName';

test.each([
  ['Ana Ruiz', 'Ana Ruiz.vcf'],
  ['משפחה', 'משפחה.vcf'],
  ['../../a/b\\c:d?%\0\u202e', 'a b c d.vcf'],
  ['⛵', 'contacts.vcf'],
  ['Con', 'Con_.vcf'],
  ['𠮷'.repeat(99), `${'𠮷'.repeat(50)}.vcf`],
])('%j is shared as %j', (title, name) => {
  expect(vcardFileName(title)).toBe(name);
});

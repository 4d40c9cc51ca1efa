import fc from 'fast-check';
import { formatDialled } from './formatDialled';

test.each([
  ['4155550100', 'US', '(415) 555-0100'],
  ['+34600111222', 'US', '+34 600 11 12 22'],
  ['0612345678', 'FR', '06 12 34 56 78'],
  ['4155550100,,42#', 'US', '(415) 555-0100,,42#'],
  ['*31#600111222', 'ES', '*31#600111222'],
  ['4155550100', '419', '4155550100'],
])('%s in %s reads %s', (dialled, region, shown) => {
  expect(formatDialled(dialled, region)).toBe(shown);
});

test('formatting adds and drops no key', () => {
  const dialled = fc.stringMatching(/^\+?\d{0,14}[*#+]?\d{0,3}$/);
  const regions = fc.constantFrom('US', 'AR', 'BR', 'DE', 'IL', 'JP', 'RU');
  fc.assert(
    fc.property(dialled, regions, (keys, region) => {
      expect(formatDialled(keys, region).replace(/[^\d*#+]/g, '')).toBe(keys);
    }),
  );
});

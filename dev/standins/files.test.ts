import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { createMemoryDisk } from './disk';
import { createStandInFiles } from './files';

const size = fc.oneof(fc.nat(100_000), fc.constantFrom(0, 32_768, 65_536));

test('any stretch of a file reads back as it was appended', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(size, { minLength: 1, maxLength: 4 }),
      size,
      size,
      async (sizes, offset, length) => {
        const files = createStandInFiles(createMemoryDisk());
        const parts = sizes.map(each => randomBytes(each));
        for (const part of parts) await files.appendBytes('/a', part);
        await files.copy('/a', '/b');
        const wanted = Buffer.concat(parts).subarray(offset, offset + length);
        const read = await files.readBytes('/b', offset, length);
        expect(wanted.equals(read)).toBe(true);
      },
    ),
  ));

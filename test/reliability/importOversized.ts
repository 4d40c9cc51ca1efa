import { Problem } from '../../src/domain/problem';
import { openRestoreFile } from '../../src/usecases/restore/openRestoreFile';
import { testPhone } from '../support/testPhone';
import { OVERSIZED_FILES } from './oversizedFiles';

/** Imports a file that is made up as it is read, so that only the app takes memory. */
async function importOversized(name: string) {
  const { start, repeated, sizeBytes } = OVERSIZED_FILES[name];
  const { core, phone } = await testPhone();
  let bytesRead = 0;
  phone.files.size = async () => sizeBytes;
  phone.files.readBytes = async (_path, offset, length) => {
    const phase = Math.max(0, offset - start.length) % repeated.length;
    const body = Buffer.alloc(length + phase, repeated).subarray(phase);
    bytesRead += length;
    return Buffer.concat([Buffer.from(start.slice(offset)), body], length);
  };
  const file = { path: '/cache/large.vcf', name };
  const outcome = await openRestoreFile(core, { file, purpose: 'import' }).then(
    () => 'accepted',
    error => (error instanceof Problem ? error.code : String(error)),
  );
  console.log(JSON.stringify({ outcome, bytesRead }));
}

importOversized(process.argv[2]);

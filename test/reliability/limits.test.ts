import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { OVERSIZED_FILES } from './oversizedFiles';

const HEAP_MEGABYTES = 192;

// The bytes that were read stand for the time, which depends on the machine.
it.each(Object.entries(OVERSIZED_FILES))(
  'refuses %s early, within a small heap',
  async (name, { problem, withinBytes }) => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [
        `--max-old-space-size=${HEAP_MEGABYTES}`,
        '--import=tsx',
        path.join(__dirname, 'importOversized.ts'),
        name,
      ],
      { timeout: 50_000 },
    );
    const { outcome, bytesRead } = JSON.parse(stdout);
    expect(outcome).toBe(problem);
    expect(bytesRead).toBeLessThan(withinBytes);
  },
);

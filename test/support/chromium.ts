import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_WINDOW = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
};

export function chromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(dir => NAMES.map(name => path.join(dir, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

// Writes the About screen's list: every package in either phone's bundle.
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const read = (...parts: string[]) => readFileSync(path.join(...parts), 'utf8');

function bundledPackages(platform: string): string[] {
  const folder = mkdtempSync(path.join(tmpdir(), 'tidykin-licences-'));
  const outputs = [
    '--bundle-output',
    `${folder}/js`,
    '--sourcemap-output',
    `${folder}/map`,
  ];
  const options = `--platform ${platform} --entry-file index.js --dev false --minify false`;
  execFileSync('npx', [
    'react-native',
    'bundle',
    ...options.split(' '),
    ...outputs,
  ]);
  const { sections }: { sections: { map: { sources: string[] } }[] } =
    JSON.parse(read(folder, 'map'));
  rmSync(folder, { recursive: true });
  return sections
    .flatMap(section => section.map.sources)
    .flatMap(
      source => /.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
    );
}

const notices = new Map<
  string,
  { name: string; licence: string; text: string }
>();
notices.set('Inter', {
  name: 'Inter',
  licence: 'OFL-1.1',
  text: read('assets/fonts/OFL.txt'),
});
for (const folder of new Set(['ios', 'android'].flatMap(bundledPackages))) {
  const {
    name,
    license = '',
    homepage = '',
  } = JSON.parse(read(folder, 'package.json'));
  const file = readdirSync(folder).find(entry => /^licen[cs]e/i.test(entry));
  // A phone wraps the lines itself.
  const text = file
    ? read(folder, file)
        .trim()
        .replace(/(\S) *\r?\n *(?=\S)/g, '$1 ')
    : homepage;
  notices.set(name, { name, licence: license, text });
}
const sorted = [...notices.values()].sort((a, b) =>
  a.name.localeCompare(b.name),
);
writeFileSync(
  'src/config/licences.json',
  `${JSON.stringify(sorted, null, 2)}\n`,
);

// Run by .ci/check-native, with the path of codegen's schema.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { findMissingMethods } from './modules';
import { findSyntaxErrors } from './syntax';
import { findProjectGaps } from './xcodeProject';

const paths = [
  'android/app/src',
  'assets/fonts',
  'ios/Tidykin',
  'ios/Tidykin.xcodeproj/xcshareddata',
].flatMap(dir =>
  readdirSync(dir, { recursive: true, encoding: 'utf8' }).map(path =>
    join(dir, path),
  ),
);

void findSyntaxErrors(paths).then(syntaxErrors => {
  const faults = [
    ...syntaxErrors,
    ...findProjectGaps(paths),
    ...findMissingMethods(process.argv[2], paths),
  ];
  console.log(faults.join('\n') || 'The native projects parse and are whole.');
  process.exitCode = faults.length ? 1 : 0;
});

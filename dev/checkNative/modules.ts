import { readFileSync } from 'node:fs';
import { codegenConfig } from '../../package.json';

/** The part of codegen's schema that names each module's methods. */
interface Schema {
  modules: Record<
    string,
    { moduleName: string; spec: { methods: { name: string }[] } }
  >;
}

const iosClasses: Record<string, string> = codegenConfig.ios.modulesProvider;

/** The methods of src/native/specs that a phone's class does not have. */
export function findMissingMethods(schemaPath: string, paths: string[]) {
  const { modules }: Schema = JSON.parse(readFileSync(schemaPath, 'utf8'));
  const sources = paths
    .filter(path => /\.(kt|mm)$/.test(path))
    .map(path => readFileSync(path, 'utf8'));
  const sourceWith = (text: string) =>
    sources.find(source => source.includes(text)) ?? '';

  return Object.entries(modules).flatMap(([file, { moduleName, spec }]) => {
    const kotlin = sourceWith(` ${file}Spec(`);
    const objc = sourceWith(`@implementation ${iosClasses[moduleName]}`);
    return spec.methods.flatMap(({ name }) =>
      Object.entries({
        Android: kotlin.includes(`override fun ${name}(`),
        iOS: new RegExp(`^- \\(.+?\\)${name}\\b`, 'm').test(objc),
      })
        .filter(([, present]) => !present)
        .map(([phone]) => `${moduleName}.${name}: missing on ${phone}`),
    );
  });
}

import { parse } from '@bacons/xcode/json';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const PROJECT = 'ios/Tidykin.xcodeproj/project.pbxproj';
const MUST_BE_BUILT = /\.(swift|mm?|storyboard|strings|xcprivacy|ttf)$/;

interface Entry {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  mainGroup?: string;
}

/** Files that Xcode would leave out of the app, and files that it would not find. */
export function findProjectGaps(paths: string[]): string[] {
  const { objects } = parse(readFileSync(PROJECT, 'utf8'));
  const entries = objects as Record<string, Entry>;
  const all = Object.values(entries);
  const builtIds = new Set(
    all.flatMap(phase => phase.files ?? []).map(id => entries[id].fileRef),
  );

  const isBuilt = new Map<string, boolean>();
  function visit(id: string, dir: string, parentBuilt: boolean) {
    const { children, path = '', sourceTree } = entries[id];
    if (sourceTree !== '<group>' || path === 'Pods') return;
    const built = parentBuilt || builtIds.has(id);
    if (!children) isBuilt.set(join(dir, path), built);
    children?.forEach(child => visit(child, join(dir, path), built));
  }
  visit(all.find(entry => entry.mainGroup)!.mainGroup!, 'ios', false);

  return [
    ...paths
      .filter(path => MUST_BE_BUILT.test(path) && !isBuilt.get(path))
      .map(path => `${path}: the Xcode project does not build it`),
    ...[...isBuilt.keys()]
      .filter(path => !existsSync(path))
      .map(path => `${path}: the Xcode project lists it, but it is missing`),
  ];
}

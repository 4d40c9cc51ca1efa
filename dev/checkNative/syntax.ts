import { parse as parseOldStylePlist } from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import { extname } from 'node:path';
import { Language, Parser, type Node } from 'web-tree-sitter';

type Check = (text: string) => unknown;

const firstError = (node: Node): Node => {
  const child = node.children.find(each => each?.hasError);
  return child ? firstError(child) : node;
};

async function grammar(name: string): Promise<Check> {
  const parser = new Parser().setLanguage(
    await Language.load(
      `node_modules/tree-sitter-wasms/out/tree-sitter-${name}.wasm`,
    ),
  );
  return text => {
    const { rootNode } = parser.parse(text)!;
    if (!rootNode.hasError) return;
    const line = firstError(rootNode).startPosition.row + 1;
    throw new Error(`syntax error on line ${line}`);
  };
}

/** No grammar covers Objective-C++, so C++ names are made to look like C's. */
const withoutCpp = (text: string) =>
  text.replace(/(?:\w+::)+(\w+)(?:<[\w:]+>)?(?: &(?=\)))?/g, '$1');

function checkXml(text: string) {
  const result = XMLValidator.validate(text);
  if (result === true) return;
  throw new Error(`${result.err.msg} (line ${result.err.line})`);
}

export async function findSyntaxErrors(paths: string[]): Promise<string[]> {
  await Parser.init();
  const objc = await grammar('objc');
  const objcpp: Check = text => objc(withoutCpp(text));
  const checks: Partial<Record<string, Check>> = {
    '.entitlements': checkXml,
    '.h': objcpp,
    '.json': JSON.parse,
    '.kt': await grammar('kotlin'),
    '.mm': objcpp,
    '.plist': checkXml,
    '.storyboard': checkXml,
    '.strings': text => parseOldStylePlist(`{${text}}`),
    '.swift': await grammar('swift'),
    '.xcprivacy': checkXml,
    '.xcscheme': checkXml,
    '.xml': checkXml,
  };
  return paths.flatMap(path => {
    try {
      checks[extname(path)]?.(readFileSync(path, 'utf8'));
      return [];
    } catch (error) {
      return `${path}: ${error}`;
    }
  });
}

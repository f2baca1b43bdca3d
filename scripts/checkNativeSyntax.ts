// Parses the Swift and Kotlin in modules/. It finds syntax errors only: no type is resolved.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const EXTENSION_BY_LANGUAGE = { swift: '.swift', kotlin: '.kt' };

function listSourceFiles(extension: string): string[] {
  return readdirSync('modules', { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(extension))
    .map((filePath) => path.join('modules', filePath));
}

/** The parser wraps unexpected text in an ERROR node, and inserts a missing token with no text. */
function findSyntaxErrors(node: SgNode): string[] {
  const lineNumber = node.range().start.line + 1;
  if (node.kind() === 'ERROR') return [`line ${lineNumber}: unexpected "${node.text()}"`];
  if (node.text() === '') return [`line ${lineNumber}: missing "${node.kind()}"`];
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ swift, kotlin });

for (const [language, extension] of Object.entries(EXTENSION_BY_LANGUAGE)) {
  const filePaths = listSourceFiles(extension);
  assert.notEqual(filePaths.length, 0, `modules/ contains no ${extension} file`);

  for (const filePath of filePaths) {
    test(`${filePath} parses`, () => {
      const root = parse(language, readFileSync(filePath, 'utf8')).root();
      assert.deepEqual(findSyntaxErrors(root), []);
    });
  }
}

// Checks the production bundles that `npm run export:native` writes.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const EXPORT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 5_000_000;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

const metadata: ExportMetadata = JSON.parse(
  readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);

for (const platform of PLATFORMS) {
  const bundlePath = path.join(EXPORT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;

  test(`the ${platform} Hermes bundle is at most 5 MB: ${byteCount} bytes`, () => {
    assert.equal(path.extname(bundlePath), '.hbc');
    assert.ok(byteCount <= MAX_BUNDLE_BYTES, `byteCount ${byteCount} exceeds ${MAX_BUNDLE_BYTES}`);
  });

  test(`the ${platform} bundle contains nothing from dev/`, () => {
    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    assert.ok(sources.includes('/index.ts'), 'sources must be rooted at the project directory');
    assert.deepEqual(
      sources.filter((source) => source.startsWith('/dev/')),
      [],
    );
  });
}

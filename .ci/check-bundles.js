// Checks the output of `expo export --source-maps` in mobile/dist.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TEST_PASSWORD } from '../dev/test-logins.js';

const MAX_EXPORT_BYTES = 8_500_000;
const EXPORT_DIRECTORY = path.join(import.meta.dirname, '../mobile/dist');
// Source paths start at the repository root.
const ENTRY_SOURCE = '/mobile/index.js';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|server|web|mobile\/test|node_modules\/react-native-web)\//;

function readExportedFile(relativePath) {
  return readFileSync(path.join(EXPORT_DIRECTORY, relativePath));
}

const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = JSON.parse(readExportedFile(`${bundle}.map`));
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(sources.includes(ENTRY_SOURCE), `${platform} source map lacks ${ENTRY_SOURCE}`);
  assert.deepEqual(forbiddenSources, [], `${platform} bundle contains ${forbiddenSources.join(', ')}`);
  assert.ok(!readExportedFile(bundle).includes(TEST_PASSWORD), `${platform} bundle contains TEST_PASSWORD`);

  const filePaths = [bundle, ...assets.map((asset) => asset.path)];
  const byteCount = filePaths.reduce((total, filePath) => total + readExportedFile(filePath).length, 0);
  assert.ok(
    byteCount < MAX_EXPORT_BYTES,
    `${platform} export has ${byteCount} bytes, limit ${MAX_EXPORT_BYTES}`,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, no development code`);
}

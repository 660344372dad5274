import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { findBundleProblems } from './findBundleProblems.js';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

const [exportFolder = 'dist'] = process.argv.slice(2);
const { fileMetadata } = readJson(join(exportFolder, 'metadata.json'));

for (const platform of ['android', 'ios']) {
  const file = join(exportFolder, fileMetadata[platform].bundle);
  const bytes = statSync(file).size;
  console.log(`The ${platform} bundle is ${(bytes / 1_000_000).toFixed(1)} MB.`);

  for (const problem of findBundleProblems({ file, bytes, sourceMap: readJson(`${file}.map`) })) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}

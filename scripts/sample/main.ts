import { writeFileSync } from 'node:fs';
import { formatHouseFile, SAMPLE_FILES } from './formatHouseFile';

for (const { path, revision } of SAMPLE_FILES) {
  writeFileSync(path, formatHouseFile(revision));
  console.log(`Wrote ${path}`);
}

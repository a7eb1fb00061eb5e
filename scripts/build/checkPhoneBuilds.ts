/** Generates the native projects and the phone bundles in a scratch directory, and checks them. */
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './phone-checks/androidProject';
import { checkIosProject } from './phone-checks/iosProject';
import { checkPreviewTarget } from './phone-checks/previewTarget';
import { checkProductionBundles } from './phone-checks/productionBundles';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = [
  'package.json',
  'app.config.ts',
  'generated',
  'plugins',
  'src/assets',
  'targets',
];

// Prebuild edits package.json, so it runs on a copy.
function copyProject(targetDirectory: string): void {
  for (const sourcePath of PREBUILD_INPUTS.filter(existsSync)) {
    cpSync(sourcePath, path.join(targetDirectory, sourcePath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(targetDirectory, 'node_modules'), 'junction');
}

async function main(): Promise<void> {
  const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'lintel-prebuild-'));
  try {
    copyProject(scratchDirectory);
    runExpo(['prebuild', '--no-install'], scratchDirectory);
    await checkAndroidProject(scratchDirectory);
    checkIosProject(scratchDirectory);
    checkPreviewTarget(scratchDirectory);

    const exportDirectory = path.join(scratchDirectory, 'export');
    const options = ['--no-bytecode', '--source-maps', '--output-dir', exportDirectory];
    runExpo(['export', '--platform', 'all', ...options]);
    checkProductionBundles(exportDirectory);
    console.log('The native projects and the production bundles pass their checks.');
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
}

void main();

import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../../../package.json';
import { EXPECTED_EXTENSIONS } from './expectedExtensions';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const {
  getMainActivityOrThrow,
  getMainApplicationMetaDataValue,
  getMainApplicationOrThrow,
  readAndroidManifestAsync,
} = AndroidConfig.Manifest;

function checkIntentFilters(manifest: Manifest): void {
  const filters = getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  const hasFilter = (action: string, attribute: string, value: string): boolean =>
    filters.some(
      (filter) =>
        filter.action?.some(({ $ }) => $['android:name'] === `android.intent.action.${action}`) &&
        filter.data?.some(({ $ }) => $[`android:${attribute}`] === value),
    );

  for (const action of ['VIEW', 'SEND', 'SEND_MULTIPLE']) {
    const isAccepted = hasFilter(action, 'mimeType', 'application/octet-stream');
    assert(isAccepted, `No ${action} intent filter accepts application/octet-stream.`);
  }
  for (const extension of EXPECTED_EXTENSIONS) {
    const isAccepted = hasFilter('VIEW', 'pathPattern', `.*\\\\.${extension}`);
    assert(isAccepted, `No VIEW intent filter accepts .${extension}.`);
  }
}

async function checkMainActivity(projectDirectory: string): Promise<void> {
  const { contents } = await AndroidConfig.Paths.getMainActivityAsync(projectDirectory);
  assert.match(contents, /^import android\.content\.Intent$/m);
  assert.match(contents, /override fun onNewIntent\(/);
  assert.match(contents, /fun onCreate\([^]*LAUNCHED_FROM_HISTORY[^]*super\.onCreate\(/);
}

/** Merges as Gradle does: all that any manifest declares, less what any of them removes. */
function listMergedPermissions(manifests: Manifest[]): string[] {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names];
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appPaths = ['main', 'release'].map((variant) =>
    path.join(projectDirectory, 'android/app/src', variant, 'AndroidManifest.xml'),
  );
  const libraryPaths = Object.keys(packageJson.dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);
  const manifests = await Promise.all([...appPaths, ...libraryPaths].map(readAndroidManifestAsync));
  const [mainManifest] = manifests;

  checkIntentFilters(mainManifest);
  await checkMainActivity(projectDirectory);
  assert.deepEqual(listMergedPermissions(manifests), ['android.permission.CAMERA']);
  assert(
    listMergedPermissions([mainManifest]).includes('android.permission.INTERNET'),
    'A debug build needs INTERNET to reach Metro.',
  );
  assert.equal(getMainApplicationOrThrow(mainManifest).$['android:allowBackup'], 'false');
  const getWebViewSetting = (name: string): string | null =>
    getMainApplicationMetaDataValue(mainManifest, `android.webkit.WebView.${name}`);
  assert.equal(getWebViewSetting('EnableSafeBrowsing'), 'false');
  assert.equal(getWebViewSetting('MetricsOptOut'), 'true');
}

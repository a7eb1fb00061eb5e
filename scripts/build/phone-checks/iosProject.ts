import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { EXPECTED_EXTENSIONS } from './expectedExtensions';

interface AppInfo {
  CFBundleDocumentTypes: { LSItemContentTypes: string[] }[];
  UTImportedTypeDeclarations: {
    UTTypeIdentifier: string;
    UTTypeTagSpecification: { 'public.filename-extension': string[] };
  }[];
}

function listOpenedExtensions(info: AppInfo): string[] {
  const openedTypes = info.CFBundleDocumentTypes.flatMap((type) => type.LSItemContentTypes);
  return info.UTImportedTypeDeclarations.filter((type) =>
    openedTypes.includes(type.UTTypeIdentifier),
  ).flatMap((type) => type.UTTypeTagSpecification['public.filename-extension']);
}

export function checkIosProject(projectDirectory: string): void {
  const readText = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, 'ios', filePath), 'utf8');
  const info = plist.parse(readText('Lintel/Info.plist')) as AppInfo;

  const openedExtensions = listOpenedExtensions(info);
  for (const extension of EXPECTED_EXTENSIONS) {
    assert(openedExtensions.includes(extension), `No document type accepts .${extension}.`);
  }
  const permissionKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(permissionKeys, ['NSCameraUsageDescription']);
  assert.match(readText('Lintel.xcodeproj/project.pbxproj'), /sharing-extension\.appex in Embed/);
  assert.match(readText('expo-sharing-extension/Info.plist'), /NSExtensionActivationSupportsFile/);
}

import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import documentTypes from '../../../plugins/documentTypes.json';

interface PreviewInfo {
  NSExtension: { NSExtensionAttributes: { QLSupportedContentTypes: string[] } };
}

export function checkPreviewTarget(projectDirectory: string): void {
  const readText = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');

  const xcodeProject = readText('ios/Lintel.xcodeproj/project.pbxproj');
  assert.match(xcodeProject, /LintelPreview\.appex in Embed/);
  assert.match(xcodeProject, /INFOPLIST_FILE = "?\.\.\/targets\/preview\/Info\.plist/);
  assert.match(readText('targets/preview/preview.jsbundle'), /renderPreview/);

  const info = plist.parse(readText('targets/preview/Info.plist')) as PreviewInfo;
  const modelTypes = documentTypes.filter((type) => type.extensions[0].startsWith('ifc'));
  assert.deepEqual(
    info.NSExtension.NSExtensionAttributes.QLSupportedContentTypes,
    modelTypes.map((type) => type.identifier),
  );
}

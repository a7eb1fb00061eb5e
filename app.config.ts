import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import documentTypes from './plugins/documentTypes.json';

const APPLICATION_ID = 'app.lintel.viewer';
const ICONS_DIRECTORY = './src/assets/icons';

// Most apps send a model under a generic type. Debian's MIME table gives .ifc application/p21.
const ANDROID_MIME_TYPES = [
  ...documentTypes.map((type) => type.mimeType),
  'application/ifc',
  'application/p21',
  'application/octet-stream',
  'application/zip',
  'application/x-zip-compressed',
  'application/xml',
  'text/xml',
];

// In a pathPattern, ".*" stops at the first dot, so each further dot in a path needs a pattern.
const MAX_DOT_COUNT = 6;
const ANDROID_PATH_PATTERNS = documentTypes
  .flatMap((type) => type.extensions)
  .flatMap((extension) =>
    Array.from({ length: MAX_DOT_COUNT }, (_, index) => '.*\\\\.'.repeat(index + 1) + extension),
  );

const config: ExpoConfig = {
  name: 'Lintel',
  slug: 'lintel',
  scheme: 'lintel',
  version: packageJson.version,
  description: packageJson.description,
  icon: `${ICONS_DIRECTORY}/icon.png`,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // iOS then copies an opened file to the app's Inbox, where reading needs no security scope.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: documentTypes.map((type) => ({
        CFBundleTypeName: type.name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Default',
        LSItemContentTypes: [type.identifier],
      })),
      UTImportedTypeDeclarations: documentTypes.map((type) => ({
        UTTypeIdentifier: type.identifier,
        UTTypeDescription: type.name,
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': type.extensions,
          'public.mime-type': [type.mimeType],
        },
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${ICONS_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${ICONS_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: '#115BA1',
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [{ scheme: 'content' }, ...ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType }))],
      },
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [
          { scheme: 'content', host: '*', mimeType: '*/*' },
          ...ANDROID_PATH_PATTERNS.map((pathPattern) => ({ pathPattern })),
        ],
      },
    ],
  },
  web: { output: 'single', favicon: `${ICONS_DIRECTORY}/favicon.png` },
  plugins: [
    './plugins/withOfflineAndroid',
    './plugins/withFreshLaunchIntent',
    '@bacons/apple-targets',
    [
      'expo-camera',
      {
        cameraPermission: 'Lintel uses the camera to scan a room. Nothing leaves this device.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: { supportsFileWithMaxCount: 20 },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: ANDROID_MIME_TYPES,
          multipleShareMimeTypes: ANDROID_MIME_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${ICONS_DIRECTORY}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0F1720' },
      },
    ],
  ],
};

export default config;

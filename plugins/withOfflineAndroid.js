const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

/** Every permission but the camera that Expo's template or a library declares. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const WEB_VIEW_METADATA = {
  'android.webkit.WebView.EnableSafeBrowsing': 'false',
  'android.webkit.WebView.MetricsOptOut': 'true',
};

/** Only the release manifest removes permissions, because a debug build loads from Metro. */
function withReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': UNUSED_PERMISSIONS.map((name) => ({
              $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
            })),
          },
        },
      );
      return modConfig;
    },
  ]);
}

function withWebViewMetadata(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(WEB_VIEW_METADATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });
}

/** Leaves a release build no way to reach a network, and stops the web view's own reporting. */
module.exports = function withOfflineAndroid(config) {
  return withReleaseManifest(withWebViewMetadata(config));
};

const path = require('node:path');

const { withDangerousMod, XML } = require('expo/config-plugins');

/** The template and libraries add these. Debug builds need them to reach Metro. */
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': DEBUG_ONLY_PERMISSIONS.map((permission) => ({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Writes the manifest of the release source set, which has priority over the main manifest and
 * every library manifest.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withReleaseManifest = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path: manifestPath, xml: RELEASE_MANIFEST });
      return modConfig;
    },
  ]);

module.exports = withReleaseManifest;

const { withAndroidManifest } = require('expo/config-plugins');

// `android.permissions` in app.config.ts cannot express `maxSdkVersion`.
const PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

/** An inexact reminder can be an hour late, and rescheduling it within that hour skips the day. */
module.exports = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const elements = modConfig.modResults.manifest['uses-permission'];
    for (const attributes of PERMISSIONS) {
      const isDeclared = elements.some(({ $ }) => $['android:name'] === attributes['android:name']);
      if (!isDeclared) elements.push({ $: attributes });
    }
    return modConfig;
  });

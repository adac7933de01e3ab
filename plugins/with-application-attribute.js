const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Sets one attribute of the main manifest's `<application>` element. */
module.exports = (config, { name, value }) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$[name] = value;
    return modConfig;
  });

const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');
const { palette } = require('../theme.config');

const { Colors, Styles } = AndroidConfig;

/** Sets `attribute` of the activity's theme to the light and dark values of a palette `token`. */
function withThemeColor(config, { attribute, token }) {
  const name = `callworth_${token}`;

  const createColorMod = (value) => (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name, value });
    return modConfig;
  };

  const assignAttribute = (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: attribute,
      value: `@color/${name}`,
    });
    return modConfig;
  };

  return withPlugins(config, [
    [withAndroidColors, createColorMod(palette[token].light)],
    [withAndroidColorsNight, createColorMod(palette[token].dark)],
    [withAndroidStyles, assignAttribute],
  ]);
}

/**
 * Colors what Android draws itself: the date and time pickers, the text selection handles and the
 * window. The picker library's own plugin would force a light dialog in dark mode.
 */
module.exports = (config) =>
  withPlugins(config, [
    [withThemeColor, { attribute: 'colorAccent', token: 'primary' }],
    [withThemeColor, { attribute: 'android:colorBackground', token: 'background' }],
  ]);

const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { Styles } = AndroidConfig;
const STYLE_NAME = 'CallworthTextView';

/**
 * React Native measures text by glyph advances, while Android 15 breaks lines by glyph bounds. A
 * name whose last glyph overhangs, such as "Michał", would be cut off (facebook/react-native#53286).
 */
module.exports = (config) =>
  withAndroidStyles(config, (modConfig) => {
    const styles = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: { name: STYLE_NAME, parent: 'Widget.AppCompat.TextView' },
      name: 'android:useBoundsForWidth',
      value: 'false',
      targetApi: '35',
    });
    modConfig.modResults = Styles.assignStylesValue(styles, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'android:textViewStyle',
      value: `@style/${STYLE_NAME}`,
    });
    return modConfig;
  });

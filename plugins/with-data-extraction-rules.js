const { withPlugins } = require('expo/config-plugins');
const withAndroidFile = require('./with-android-file');
const withApplicationAttribute = require('./with-application-attribute');

const RULES_PATH = 'app/src/main/res/xml/data_extraction_rules.xml';

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup: false` alone still lets a phone-to-phone transfer copy the data. */
module.exports = (config) =>
  withPlugins(config, [
    [withAndroidFile, { relativePath: RULES_PATH, content: RULES }],
    [
      withApplicationAttribute,
      { name: 'android:dataExtractionRules', value: '@xml/data_extraction_rules' },
    ],
  ]);

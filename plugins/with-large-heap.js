const withApplicationAttribute = require('./with-application-attribute');

/**
 * expo-file-system reads a backup into one Java string, through a buffer of several times the
 * file's size. Ten years of calls can exceed the default heap limit.
 */
module.exports = (config) =>
  withApplicationAttribute(config, { name: 'android:largeHeap', value: 'true' });

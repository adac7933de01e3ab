const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes `content` to `relativePath` under android/. */
module.exports = (config, { relativePath, content }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
      await fs.mkdir(path.dirname(outputPath), { recursive: true });
      await fs.writeFile(outputPath, content);
      return modConfig;
    },
  ]);

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The server has its own packages, which Metro would otherwise crawl. */
const serverDirectory = path.join(__dirname, 'server', path.sep);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    blockList: new RegExp(`^${serverDirectory.replace(/\W/g, '\\$&')}`),
  },
});

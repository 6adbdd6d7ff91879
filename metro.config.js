const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro tries .json before .ts by default, and would take catalog.json for './catalog'.
  resolver: { sourceExts: ['js', 'jsx', 'ts', 'tsx', 'json'] },
});

// The Metro settings that the real entry and the dev entry share.
const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite is WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  // Escaped, an Arabic letter takes six bytes; as UTF-8 it takes two.
  config.transformer.minifierConfig.output.ascii_only = false;
  return config;
}

module.exports = { createMetroConfig };

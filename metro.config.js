const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without `module`, Metro takes the CommonJS build of @hookform/resolvers/zod, and that requires a
// second copy of react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

// Leaves imports and exports to Babel, as React Native's template and Jest do. Expo's own transform
// defines a getter for every export, which adds 3% to the bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web build serves the barcode decoder itself.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, not when the app starts.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// FlashList is published as ES5, which pulls in the whole of react-native-web and runs slower than its source.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    platform === 'web' && name === '@shopify/flash-list' ? `${name}/src/FlashList` : name,
    platform,
  );

module.exports = config;

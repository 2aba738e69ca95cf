/** The root Metro config, plus the `web` platform of the browser preview. */
const {mergeConfig} = require('@react-native/metro-config');
const rootConfig = require('../metro.config');

const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
  '@react-native/assets-registry/registry':
    'react-native-web/dist/modules/AssetRegistry',
};

function resolveRequest(context, moduleName, platform) {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  const webContext = {
    ...context,
    mainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    preferNativePlatform: false,
  };
  return context.resolveRequest(
    webContext,
    WEB_MODULES[moduleName] ?? moduleName,
    platform,
  );
}

module.exports = mergeConfig(rootConfig, {
  resolver: {
    platforms: ['ios', 'android', 'web'],
    blockList: [/[/\\]server[/\\]\.venv[/\\]/],
    resolveRequest,
  },
});

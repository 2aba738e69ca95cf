const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@rnmapbox',
  'gifted-charts-core',
  'nanoid',
  'react-error-boundary',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {defaultPlatform: platform, platforms: [platform, 'native']},
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    resolver: '<rootDir>/dev/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
    moduleNameMapper: {'\\.ttf$': '<rootDir>/dev/jest/fontAsset.js'},
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60000,
};

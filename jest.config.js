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

// Rendering allocates heavily, and a larger young generation saves the workers a sixth of their time.
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --max-semi-space-size=64`;

module.exports = {
  maxWorkers: '100%',
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60000,
};

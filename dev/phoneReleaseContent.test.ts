import {findForbiddenContent} from '../scripts/checkPhoneBundle';

const CLEAN_RELEASE = {
  platform: 'ios' as const,
  code: 'const placeholder = "name@example.com";',
  modulePaths: ['index.js', 'src/App.tsx', 'node_modules/a/dev/index.js'],
};

test('accepts a bundle of app and library modules', () => {
  expect(findForbiddenContent(CLEAN_RELEASE)).toEqual([]);
});

test.each([
  'dev/standIns/fakeDevice.ts',
  'src/components/Map.web.tsx',
  'node_modules/react-native-web/dist/index.js',
])('reports the module %s', modulePath => {
  const release = {...CLEAN_RELEASE, modulePaths: [modulePath]};

  expect(findForbiddenContent(release)).toEqual([
    `The ios release bundle contains ${modulePath}`,
  ]);
});

test('reports a test login', () => {
  const release = {...CLEAN_RELEASE, code: 'signIn("rider@example.com")'};

  expect(findForbiddenContent(release)).toEqual([
    'The ios release bundle contains rider@example.com',
  ]);
});

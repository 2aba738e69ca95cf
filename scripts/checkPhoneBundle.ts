import {execFileSync} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const HERMES_COMPILERS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const FONT_DIRECTORIES = [
  'src/assets/fonts',
  'node_modules/@react-native-vector-icons/ionicons/fonts',
];
const NATIVE_IMAGE_DIRECTORIES = {
  android: 'android/app/src/main/res',
  ios: 'ios/Kyytitori/Images.xcassets',
};
const IMAGE_OR_FONT = /\.(png|jpe?g|webp|gif|ttf|otf)$/;

const FORBIDDEN_MODULES = [
  /^(dev|e2e|backoffice)\//,
  /^src\/.*\.(web|test)\.tsx?$/,
  /node_modules\/(react-native-web|react-dom|maplibre-gl|mapbox-gl)\//,
];
const DEMO_ACCOUNTS_PATH = 'server/dev/demo/accounts.py';

export interface Release {
  platform: keyof typeof NATIVE_IMAGE_DIRECTORIES;
  code: string;
  /** Relative to the repository, with forward slashes. */
  modulePaths: string[];
  bytecodeSize: number;
  assetsSize: number;
}

/** Returns the output. A failure throws an error that includes stderr. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function measureAssets(directories: string[]): number {
  return directories
    .flatMap(directory =>
      readdirSync(directory, {recursive: true, encoding: 'utf8'})
        .filter(fileName => IMAGE_OR_FONT.test(fileName))
        .map(fileName => statSync(path.join(directory, fileName)).size),
    )
    .reduce((total, size) => total + size, 0);
}

/** Bundles index.js and compiles it, with the options of Gradle's release build. */
export function buildRelease(
  platform: Release['platform'],
  outputDirectory: string,
): Release {
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory);

  console.log(`Bundling and compiling for ${platform}`);
  runNodeScript('node_modules/react-native/cli.js', [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ],
  );

  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return {
    platform,
    code: readFileSync(bundlePath, 'utf8'),
    modulePaths: sourceMap.sources.map(source =>
      path.relative('.', source).replaceAll(path.sep, '/'),
    ),
    bytecodeSize: statSync(bytecodePath).size,
    assetsSize: measureAssets([
      outputDirectory,
      NATIVE_IMAGE_DIRECTORIES[platform],
      ...FONT_DIRECTORIES,
    ]),
  };
}

function readTestLogins(): string[] {
  const source = readFileSync(DEMO_ACCOUNTS_PATH, 'utf8');
  const logins = source.match(/[\w.]+@example\.com/g);
  if (!logins) {
    throw new Error(`${DEMO_ACCOUNTS_PATH} holds no test login to search for`);
  }
  return [...new Set(logins)];
}

/** Returns one message for each development module, web module and test login. */
export function findForbiddenContent({
  platform,
  code,
  modulePaths,
}: Pick<Release, 'platform' | 'code' | 'modulePaths'>): string[] {
  return [
    ...modulePaths.filter(modulePath =>
      FORBIDDEN_MODULES.some(pattern => pattern.test(modulePath)),
    ),
    ...readTestLogins().filter(login => code.includes(login)),
  ].map(item => `The ${platform} release bundle contains ${item}`);
}

import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {runNodeScript} from './checkPhoneBundle';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<string, object | null>}>;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(fileName =>
    fileName.endsWith('.podspec'),
  );
}

/** Returns one message for each native dependency that autolinking omits on a platform. */
export function findUnlinkedPackages(): string[] {
  console.log('Checking autolinking');
  const config: AutolinkingConfig = JSON.parse(
    runNodeScript('node_modules/react-native/cli.js', ['config']),
  );
  const manifest = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(manifest.dependencies)
    .filter(name => name !== 'react-native' && hasNativeCode(name))
    .flatMap(name =>
      ['android', 'ios']
        .filter(platform => !config.dependencies[name]?.platforms[platform])
        .map(platform => `${name} is not autolinked on ${platform}`),
    );
}

/** Generates the native interfaces of every library, and throws when a specification is invalid. */
export function runCodegen(outputDirectory: string): void {
  console.log('Running codegen');
  runNodeScript(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ['--path=.', '--targetPlatform=all', `--outputPath=${outputDirectory}`],
  );
}

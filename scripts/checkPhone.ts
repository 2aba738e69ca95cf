/**
 * `npm run check:phone [-- --output FILE]`: the checks of the phone app that need no SDK.
 * FILE receives the sizes in megabytes, as a JSON list of {name, value, target, passed}.
 */
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {buildRelease, findForbiddenContent} from './checkPhoneBundle';
import {findUnlinkedPackages, runCodegen} from './checkPhoneProjects';

const PLATFORMS = ['android', 'ios'] as const;
const BYTECODE_TARGET_MB = 6.5;
const ASSETS_TARGET_MB = 1.5;

function buildMeasurement(name: string, byteCount: number, target: number) {
  const value = Math.round(byteCount / 1_000) / 1_000;
  return {name, value, target, passed: value <= target};
}

function checkPhone(outputDirectory: string, reportPath?: string): string[] {
  const failures = findUnlinkedPackages();
  runCodegen(path.join(outputDirectory, 'codegen'));

  const measurements = PLATFORMS.flatMap(platform => {
    const release = buildRelease(
      platform,
      path.join(outputDirectory, platform),
    );
    failures.push(...findForbiddenContent(release));
    return [
      buildMeasurement(
        `Hermes bytecode, ${platform} (MB)`,
        release.bytecodeSize,
        BYTECODE_TARGET_MB,
      ),
      buildMeasurement(
        `Images and fonts, ${platform} (MB)`,
        release.assetsSize,
        ASSETS_TARGET_MB,
      ),
    ];
  });

  console.table(measurements);
  if (reportPath) {
    writeFileSync(reportPath, `${JSON.stringify(measurements, null, 2)}\n`);
  }
  const oversized = measurements
    .filter(({passed}) => !passed)
    .map(({name, value, target}) => `${name} is ${value}, above ${target}`);
  return [...failures, ...oversized];
}

function main(): void {
  const {values} = parseArgs({options: {output: {type: 'string'}}});
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kyytitori-phone-'));
  try {
    for (const failure of checkPhone(outputDirectory, values.output)) {
      console.error(failure);
      process.exitCode = 1;
    }
  } finally {
    rmSync(outputDirectory, {recursive: true});
  }
}

main();

/** Builds the release bundle of each platform under build/, with the flags that Gradle and Xcode use. */
import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { getBundlePath, MAX_BYTECODE_MB, PLATFORMS } from './bundleTargets';
import { PROJECT_ROOT } from './projectPaths';
import { runCommand, runReactNativeCli } from './runCommand';

const MAX_BYTECODE_BYTES = MAX_BYTECODE_MB * 1_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|src\/testing|src\/platform\/testing)\//;

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

async function buildBundle(platform: string): Promise<string> {
  const bundlePath = getBundlePath(platform);
  const outputDirectory = path.dirname(bundlePath);
  const workerCount = Math.ceil(availableParallelism() / PLATFORMS.length);
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  await runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--max-workers=${workerCount}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundlePath;
}

function findDevelopmentSources(sourceMapPath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources
    .map(source =>
      path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
    )
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

async function compileBytecode(bundlePath: string): Promise<string> {
  const hermescPath = HERMESC_PATHS[process.platform];
  assert(hermescPath, `hermes-compiler has no binary for ${process.platform}.`);
  const bytecodePath = `${bundlePath}.hbc`;
  await runCommand(
    path.join(
      PROJECT_ROOT,
      'node_modules/hermes-compiler/hermesc',
      hermescPath,
    ),
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
  );
  return bytecodePath;
}

async function buildAndCheck(platform: string): Promise<void> {
  const bundlePath = await buildBundle(platform);
  const developmentSources = findDevelopmentSources(`${bundlePath}.map`);
  assert(
    developmentSources.length === 0,
    `The bundle contains development code: ${developmentSources.join(', ')}.`,
  );

  const { size } = statSync(await compileBytecode(bundlePath));
  console.log(`${platform}: ${formatMegabytes(size)} of Hermes bytecode`);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTES)}.`,
  );
}

for (const platform of PLATFORMS) {
  buildAndCheck(platform).catch((error: Error) => {
    console.error(`${platform}: ${error.message}`);
    process.exitCode = 1;
  });
}

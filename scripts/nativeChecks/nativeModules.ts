import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT } from '../projectPaths';
import { runCommand, runReactNativeCli } from '../runCommand';
import { assertExists, listFiles, readText } from './projectFiles';

type PackageJson = {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
};

type LinkedModule = {
  platforms: {
    ios: { podspecPath: string } | null;
    android: { sourceDir: string } | null;
  };
};

function readPackageJson(directory: string): PackageJson {
  return JSON.parse(readText(directory, 'package.json'));
}

export function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', packageName);
}

function hasNativeCode(packageName: string): boolean {
  const directory = getPackageDirectory(packageName);
  return (
    existsSync(path.join(directory, 'android')) ||
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

export function listNativePackages(): string[] {
  return Object.keys(readPackageJson(PROJECT_ROOT).dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );
}

export async function checkAutolinking(): Promise<void> {
  const config: { dependencies: Record<string, LinkedModule> } = JSON.parse(
    await runReactNativeCli(['config']),
  );
  for (const packageName of listNativePackages()) {
    const platforms = config.dependencies[packageName]?.platforms;
    assert(platforms?.ios, `${packageName} does not autolink on iOS.`);
    assert(platforms.android, `${packageName} does not autolink on Android.`);
    assertExists(platforms.ios.podspecPath);
    assertExists(platforms.android.sourceDir);
  }
}

export async function checkCodegen(): Promise<void> {
  const specNames = listNativePackages().flatMap(
    packageName =>
      readPackageJson(getPackageDirectory(packageName)).codegenConfig?.name ??
      [],
  );
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  try {
    // `react-native codegen` lacks --forceOutputPath, and writes the core specs into node_modules.
    await runCommand(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      `--path=${PROJECT_ROOT}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ]);
    const generatedFiles = listFiles(outputDirectory);
    for (const specName of specNames) {
      assert(
        generatedFiles.some(file => file.includes(specName)),
        `Codegen generated no file for ${specName}.`,
      );
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

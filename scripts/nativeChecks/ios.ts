import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXBuildFile, PBXFileReference, XcodeProject } from '@bacons/xcode';
import { parse as parsePlist } from 'plist';

import { RGB_COLOR_TYPE } from '../icons/encodeOpaquePng';
import {
  IOS_APP_DIRECTORY,
  IOS_ASSET_CATALOG,
  IOS_DIRECTORY,
} from '../projectPaths';
import { getPackageDirectory, listNativePackages } from './nativeModules';
import {
  assertExists,
  listFiles,
  listFontFiles,
  readText,
  readXmlElements,
} from './projectFiles';

type InfoPlist = { UILaunchStoryboardName: string; UIAppFonts: string[] };

type PrivacyManifest = {
  NSPrivacyTracking: boolean;
  NSPrivacyCollectedDataTypes: unknown[];
  NSPrivacyAccessedAPITypes?: { NSPrivacyAccessedAPIType: string }[];
};

const XCODE_PROJECT = path.join(IOS_DIRECTORY, 'FeverDoseTracker.xcodeproj');
const PRIVACY_MANIFEST = path.join(IOS_APP_DIRECTORY, 'PrivacyInfo.xcprivacy');
const PNG_COLOR_TYPE_OFFSET = 25;

function readPlist<Content>(filePath: string): Content {
  return parsePlist(readText(filePath)) as Content;
}

function readInfoPlist(): InfoPlist {
  return readPlist(path.join(IOS_APP_DIRECTORY, 'Info.plist'));
}

function openProject(): XcodeProject {
  return XcodeProject.open(path.join(XCODE_PROJECT, 'project.pbxproj'));
}

/** Asserts that the app target compiles or copies `filePath`. */
function assertInTarget(filePath: string): void {
  const target = openProject().rootObject.getMainAppTarget('ios');
  assert(target, 'The project has no app target.');
  const buildFiles: PBXBuildFile[] = [
    ...target.getSourcesBuildPhase().props.files,
    ...target.getResourcesBuildPhase().props.files,
  ];
  assert(
    buildFiles.some(
      ({ props: { fileRef } }) =>
        PBXFileReference.is(fileRef) && fileRef.getRealPath() === filePath,
    ),
    `${filePath} is in no build phase.`,
  );
}

export function checkProjectFiles(): void {
  const project = openProject();
  const referencedPaths = [...project.values()]
    .filter(object => PBXFileReference.is(object))
    .filter(reference => reference.props.sourceTree === '<group>')
    .map(reference => reference.getRealPath());
  // pod install creates the files under Pods/.
  referencedPaths
    .filter(filePath => !filePath.startsWith(path.join(IOS_DIRECTORY, 'Pods')))
    .forEach(filePath => assertExists(filePath));

  const sourceFiles = listFiles(IOS_APP_DIRECTORY).filter(file =>
    /\.(swift|m)$/.test(file),
  );
  const storyboard = path.join(
    IOS_APP_DIRECTORY,
    `${readInfoPlist().UILaunchStoryboardName}.storyboard`,
  );
  [...sourceFiles, storyboard, IOS_ASSET_CATALOG, PRIVACY_MANIFEST].forEach(
    assertInTarget,
  );

  const scheme = path.join(
    XCODE_PROJECT,
    'xcshareddata/xcschemes/FeverDoseTracker.xcscheme',
  );
  for (const { attributes } of readXmlElements(scheme, 'BuildableReference')) {
    assert(
      project.has(attributes.BlueprintIdentifier ?? ''),
      `The scheme names the missing target ${attributes.BlueprintName}.`,
    );
  }
}

export function checkAssetCatalog(): void {
  const contentsFiles = listFiles(IOS_ASSET_CATALOG).filter(file =>
    file.endsWith('Contents.json'),
  );
  for (const contentsFile of contentsFiles) {
    const { images = [] } = JSON.parse(readText(contentsFile));
    for (const { filename } of images) {
      assertExists(path.dirname(contentsFile), filename);
    }
  }

  const storyboard = path.join(IOS_APP_DIRECTORY, 'LaunchScreen.storyboard');
  for (const { attributes } of readXmlElements(storyboard, 'image')) {
    assertExists(IOS_ASSET_CATALOG, `${attributes.name}.imageset`);
  }
  for (const { attributes } of readXmlElements(storyboard, 'namedColor')) {
    assertExists(IOS_ASSET_CATALOG, `${attributes.name}.colorset`);
  }
}

export function checkAppIcon(): void {
  const png = readFileSync(
    path.join(IOS_ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png'),
  );
  assert.equal(
    png[PNG_COLOR_TYPE_OFFSET],
    RGB_COLOR_TYPE,
    'The colour type of AppIcon.png is not RGB.',
  );
}

export function checkFonts(): void {
  const fontFiles = listFontFiles();
  fontFiles.forEach(assertInTarget);
  assert.deepEqual(
    readInfoPlist().UIAppFonts.sort(),
    fontFiles.map(file => path.basename(file)).sort(),
  );
}

export function checkPrivacy(): void {
  const manifest = readPlist<PrivacyManifest>(PRIVACY_MANIFEST);
  assert.equal(
    manifest.NSPrivacyTracking,
    false,
    'NSPrivacyTracking is not false.',
  );
  assert.deepEqual(
    manifest.NSPrivacyCollectedDataTypes,
    [],
    'NSPrivacyCollectedDataTypes is not empty.',
  );
  assert(
    readText(IOS_APP_DIRECTORY, 'AppDelegate.swift').includes(
      'isExcludedFromBackup = true',
    ),
    'AppDelegate.swift does not set isExcludedFromBackup.',
  );
}

function listApiCategories(manifestPath: string): string[] {
  const { NSPrivacyAccessedAPITypes = [] } =
    readPlist<PrivacyManifest>(manifestPath);
  return NSPrivacyAccessedAPITypes.map(type => type.NSPrivacyAccessedAPIType);
}

export function checkRequiredReasonApis(): void {
  const declaredCategories = listApiCategories(PRIVACY_MANIFEST);
  const libraryManifests = ['react-native', ...listNativePackages()]
    .flatMap(packageName => listFiles(getPackageDirectory(packageName)))
    .filter(file => file.endsWith('.xcprivacy'));
  for (const libraryManifest of libraryManifests) {
    for (const category of listApiCategories(libraryManifest)) {
      assert(
        declaredCategories.includes(category),
        `${libraryManifest} declares ${category}, and the app's manifest does not.`,
      );
    }
  }
}

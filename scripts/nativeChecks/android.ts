import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  ANDROID_APP_DIRECTORY,
  ANDROID_RESOURCE_DIRECTORY,
  PROJECT_ROOT,
} from '../projectPaths';
import { getPackageDirectory, listNativePackages } from './nativeModules';
import {
  assertExists,
  listFiles,
  listFontFiles,
  readText,
  readXmlElements,
} from './projectFiles';

const SOURCE_DIRECTORY = path.join(ANDROID_APP_DIRECTORY, 'src');
const MAIN_MANIFEST = path.join(SOURCE_DIRECTORY, 'main/AndroidManifest.xml');
const RELEASE_MANIFEST = path.join(
  SOURCE_DIRECTORY,
  'release/AndroidManifest.xml',
);

const EXPECTED_PERMISSIONS = [
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

/** Declared where this check cannot read them: in notifee's prebuilt archive, or implied by the manifest merger. */
const INDIRECT_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
];

/** Returns `type/name` for each resource. A qualifier such as `-night` is no part of the type. */
function listResources(): string[] {
  return listFiles(ANDROID_RESOURCE_DIRECTORY).flatMap(file => {
    const [type] = path.basename(path.dirname(file)).split('-');
    return type === 'values'
      ? readXmlElements(file).map(
          ({ name, attributes }) => `${name}/${attributes.name}`,
        )
      : `${type}/${path.parse(file).name}`;
  });
}

export function checkResources(): void {
  const resources = listResources();
  const sourceFiles = listFiles(SOURCE_DIRECTORY).filter(file =>
    /\.(xml|kt)$/.test(file),
  );
  sourceFiles
    .filter(file => file.endsWith('.xml'))
    .forEach(file => readXmlElements(file));

  for (const file of sourceFiles) {
    // Matches @type/name in XML and R.type.name in Kotlin.
    const references = readText(file).matchAll(/(?:@|\bR\.)(\w+)[/.](\w+)/g);
    for (const [, type, name] of references) {
      assert(
        resources.includes(`${type}/${name}`),
        `${file} names the missing resource ${type}/${name}.`,
      );
    }
  }

  const notificationSource = readText(
    PROJECT_ROOT,
    'src/platform/reminders/notification.ts',
  );
  const smallIcon = /smallIcon: '(\w+)'/.exec(notificationSource)?.[1];
  assert(
    resources.includes(`drawable/${smallIcon}`),
    `The smallIcon drawable/${smallIcon} is missing.`,
  );
}

export function checkClasses(): void {
  for (const { attributes } of readXmlElements(MAIN_MANIFEST)) {
    const name = attributes['android:name'];
    if (name?.startsWith('.')) {
      assertExists(
        SOURCE_DIRECTORY,
        `main/java/com/feverdosetracker/${name.slice(1)}.kt`,
      );
    }
  }
}

export function checkFonts(): void {
  const fontDirectory = path.join(ANDROID_RESOURCE_DIRECTORY, 'font');
  const familyXml = readText(fontDirectory, 'inter.xml');
  for (const fontFile of listFontFiles()) {
    const resourceName = path
      .parse(fontFile)
      .name.toLowerCase()
      .replace('-', '_');
    const resourceFile = path.join(fontDirectory, `${resourceName}.ttf`);
    assert(
      readFileSync(fontFile).equals(readFileSync(resourceFile)),
      `${resourceFile} differs from ${fontFile}.`,
    );
    assert(
      familyXml.includes(`@font/${resourceName}"`),
      `inter.xml omits ${resourceName}.`,
    );
  }
}

export function checkPermissions(): void {
  const libraryManifests = listNativePackages()
    .map(name =>
      path.join(
        getPackageDirectory(name),
        'android/src/main/AndroidManifest.xml',
      ),
    )
    .filter(manifest => existsSync(manifest));
  const permissions = new Set<string | undefined>(INDIRECT_PERMISSIONS);

  // In the order of the manifest merger: a later manifest overrides an earlier one.
  for (const manifest of [
    ...libraryManifests,
    MAIN_MANIFEST,
    RELEASE_MANIFEST,
  ]) {
    for (const { attributes } of readXmlElements(manifest, 'uses-permission')) {
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(attributes['android:name']);
      } else {
        permissions.add(attributes['android:name']);
      }
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

export function checkBackupRules(): void {
  const [application] = readXmlElements(MAIN_MANIFEST, 'application');
  assert.equal(
    application?.attributes['android:allowBackup'],
    'false',
    'allowBackup is not false.',
  );
  assert.equal(
    application.attributes['android:dataExtractionRules'],
    '@xml/data_extraction_rules',
  );

  const rulesFile = path.join(
    ANDROID_RESOURCE_DIRECTORY,
    'xml/data_extraction_rules.xml',
  );
  for (const section of ['cloud-backup', 'device-transfer']) {
    const rules = readXmlElements(rulesFile, section)[0]?.children ?? [];
    for (const domain of ['root', 'file', 'database', 'sharedpref']) {
      assert(
        rules.some(
          ({ name, attributes }) =>
            name === 'exclude' &&
            attributes.domain === domain &&
            attributes.path === '.',
        ),
        `<${section}> does not exclude the domain ${domain}.`,
      );
    }
  }
}

export function checkSigning(): void {
  const buildScript = readText(ANDROID_APP_DIRECTORY, 'build.gradle');
  assert(
    !/signingConfigs\.(debug|\w+\(["']debug)/.test(buildScript),
    'build.gradle uses the debug signing configuration.',
  );
  assert(
    !/(store|key)Password\s*=?\s*["']/.test(buildScript),
    'build.gradle contains a password.',
  );
}

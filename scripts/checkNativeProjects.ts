/** Checks what can be checked of ios/ and android/ without Xcode or the Android SDK. */
import * as android from './nativeChecks/android';
import * as ios from './nativeChecks/ios';
import * as nativeModules from './nativeChecks/nativeModules';

const CHECKS: Record<string, () => void | Promise<void>> = {
  'Every native module autolinks': nativeModules.checkAutolinking,
  'Codegen passes': nativeModules.checkCodegen,
  'iOS: the project, scheme and plist name existing files':
    ios.checkProjectFiles,
  'iOS: the asset catalog has every asset in use': ios.checkAssetCatalog,
  'iOS: the app icon has no alpha channel': ios.checkAppIcon,
  'iOS: every font is bundled and registered': ios.checkFonts,
  'iOS: no data is collected or backed up': ios.checkPrivacy,
  'iOS: the privacy manifest covers the libraries': ios.checkRequiredReasonApis,
  'Android: manifests and resources name existing resources':
    android.checkResources,
  'Android: the manifest names existing classes': android.checkClasses,
  'Android: every font is bundled and registered': android.checkFonts,
  'Android: the release has only the reminder permissions':
    android.checkPermissions,
  'Android: backup and device transfer are off': android.checkBackupRules,
  'Android: the release does not use the debug key': android.checkSigning,
};

async function runChecks(): Promise<void> {
  for (const [title, check] of Object.entries(CHECKS)) {
    try {
      await check();
      console.log(`pass  ${title}`);
    } catch (error) {
      console.error(`FAIL  ${title}\n      ${error}`);
      process.exitCode = 1;
    }
  }
}

runChecks();

import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');
export const ANDROID_APP_DIRECTORY = path.join(PROJECT_ROOT, 'android/app');
export const ANDROID_RESOURCE_DIRECTORY = path.join(
  ANDROID_APP_DIRECTORY,
  'src/main/res',
);
export const IOS_DIRECTORY = path.join(PROJECT_ROOT, 'ios');
export const IOS_APP_DIRECTORY = path.join(IOS_DIRECTORY, 'FeverDoseTracker');
export const IOS_ASSET_CATALOG = path.join(
  IOS_APP_DIRECTORY,
  'Images.xcassets',
);
export const FONT_DIRECTORY = path.join(PROJECT_ROOT, 'assets/fonts');

import { existsSync, readdirSync } from 'node:fs';
import lockfile from '../../package-lock.json';
import { readInfoPlist, readXmlFile, resolveProjectPath } from './projectFiles';

// To keep out a permission that a new dependency declares, remove it in the app's manifest.
const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.RECORD_AUDIO',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];
const APP_MANIFEST_PATHS = [
  'android/app/src/main/AndroidManifest.xml',
  'android/app/src/release/AndroidManifest.xml',
];

function listDependencyManifestPaths() {
  return Object.keys(lockfile.packages)
    .filter(packagePath => packagePath.startsWith('node_modules/'))
    .map(packagePath => `${packagePath}/android/src`)
    .filter(directory => existsSync(resolveProjectPath(directory)))
    .flatMap(directory =>
      readdirSync(resolveProjectPath(directory), { recursive: true, encoding: 'utf8' })
        .filter(path => /AndroidManifest\w*\.xml$/.test(path))
        .map(path => `${directory}/${path}`),
    );
}

function readPermissions(manifestPath: string) {
  const { manifest } = readXmlFile(manifestPath);
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap(elementName => manifest[elementName] ?? [])
    .map(element => ({
      name: element['android:name'],
      isRemoved: element['tools:node'] === 'remove',
    }));
}

test('the Android release, with its dependencies, has only the allowed permissions', () => {
  const appPermissions = APP_MANIFEST_PATHS.flatMap(readPermissions);
  const removedNames = appPermissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);

  const mergedNames = [...appPermissions, ...listDependencyManifestPaths().flatMap(readPermissions)]
    .map(({ name }) => name)
    .filter(name => !removedNames.includes(name));

  expect([...new Set(mergedNames)].sort()).toEqual(ALLOWED_ANDROID_PERMISSIONS);
});

test('iOS describes exactly the protected resources that the app uses', () => {
  const keys = Object.keys(readInfoPlist()).filter(key => key.endsWith('UsageDescription'));

  expect(keys).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

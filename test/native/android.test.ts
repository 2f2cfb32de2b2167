import { AndroidConfig } from 'expo/config-plugins';

import { prebuild, type NativeProject } from './prebuild';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

let project: NativeProject;

beforeAll(() => {
  project = prebuild('android');
});
afterAll(() => project.remove());

function readManifest(sourceSet: 'main' | 'release') {
  return readAndroidManifestAsync(project.resolvePath(`app/src/${sourceSet}/AndroidManifest.xml`));
}

async function listPermissions(sourceSet: 'main' | 'release', state: 'declared' | 'removed') {
  const { manifest } = await readManifest(sourceSet);
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === (state === 'removed'))
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('permissions', () => {
  test('declares only those in use, and INTERNET for development builds', async () => {
    expect(await listPermissions('main', 'declared')).toEqual([
      'CAMERA',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test.each([
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
  ])('removes %s, which libraries declare', async (permission) => {
    expect(await listPermissions('main', 'removed')).toContain(permission);
  });

  test('keeps DETECT_SCREEN_CAPTURE, without which expo-screen-capture throws', async () => {
    expect(await listPermissions('main', 'removed')).not.toContain('DETECT_SCREEN_CAPTURE');
  });

  test('removes INTERNET from release builds', async () => {
    expect(await listPermissions('release', 'removed')).toEqual(['INTERNET']);
  });

  test('ONRECORD_ANDROID_INTERNET=1 keeps INTERNET in release builds', () => {
    const onlineProject = prebuild('android', { ONRECORD_ANDROID_INTERNET: '1' });
    const releaseManifest = onlineProject.readFile('app/src/release/AndroidManifest.xml');
    onlineProject.remove();

    expect(releaseManifest).not.toContain('INTERNET');
  });
});

test.each([
  'TransportBackendDiscovery',
  'JobInfoSchedulerService',
  'AlarmManagerSchedulerBroadcastReceiver',
  'mlkit.vision.DEPENDENCIES',
])('removes %s from release builds', (componentName) => {
  expect(project.readFile('app/src/release/AndroidManifest.xml')).toContain(
    `${componentName}" tools:node="remove"`,
  );
});

test('turns backup off', async () => {
  expect(getMainApplicationOrThrow(await readManifest('main')).$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  'excludes the files directory from %s',
  (section) => {
    const rules = project.readFile('app/src/main/res/xml/data_extraction_rules.xml');

    expect(rules).toMatch(new RegExp(`<${section}>.*<exclude domain="file".*</${section}>`, 's'));
  },
);

test('registers the widget receiver without exporting it', async () => {
  const { receiver: receivers = [] } = getMainApplicationOrThrow(await readManifest('main'));

  expect(receivers.map(({ $ }) => $)).toContainEqual(
    expect.objectContaining({ 'android:name': '.widget.Deadlines', 'android:exported': 'false' }),
  );
});

test('redraws the widget every 30 minutes', () => {
  expect(project.readFile('app/src/main/res/xml/widgetprovider_deadlines.xml')).toContain(
    'android:updatePeriodMillis="1800000"',
  );
});

test.each(['drawable-xxxhdpi/notification_icon.png', 'drawable/deadlines_preview.png'])(
  'installs %s',
  (resourcePath) => {
    expect(project.hasFile(`app/src/main/res/${resourcePath}`)).toBe(true);
  },
);

test('adds the Maven repository of Notifee', () => {
  expect(project.readFile('gradle.properties')).toContain('@notifee/react-native/android/libs');
});

test('leaves the barcode scanner out of the camera', () => {
  expect(project.readFile('gradle.properties')).toContain(
    'expo.camera.barcode-scanner-enabled=false',
  );
});

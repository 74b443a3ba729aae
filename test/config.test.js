import { execFileSync } from 'node:child_process';

// The manifest, styles and Info.plist that a native build would get.
function nativeConfig(variant) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, APP_VARIANT: variant, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };
  return JSON.parse(execFileSync(process.execPath, command, { env }))._internal.modResults;
}

function grantedPermissions({ android }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

const release = nativeConfig('');

test('a release asks Android for the camera and vibration only', () => {
  expect(grantedPermissions(release)).toEqual(['CAMERA', 'VIBRATE']);
});

test('only the development variant may use the network', () => {
  expect(grantedPermissions(nativeConfig('development'))).toEqual([
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test("Android's cloud backup is off", () => {
  const [application] = release.android.manifest.manifest.application;

  expect(application.$['android:allowBackup']).toBe('false');
});

test('Android does not mirror the app on a right-to-left phone', () => {
  const [application] = release.android.manifest.manifest.application;

  expect(application.$['android:supportsRtl']).toBe('false');
});

test('Android may not force the app dark', () => {
  const theme = release.android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');

  expect(theme.item.find(({ $ }) => $.name === 'android:forceDarkAllowed')._).toBe('false');
});

test('iOS is given reasons for the camera and pictures only', () => {
  const reasons = Object.keys(release.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  expect(reasons.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

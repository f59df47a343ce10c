import { spawnSync } from 'node:child_process';
import path from 'node:path';

const MOBILE_DIRECTORY = path.resolve(__dirname, '..');

/** Runs the config and its plugins as a native build does, without writing a native project. */
function introspectConfig(environment = {}) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  return spawnSync(process.execPath, command, {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

test.each([undefined, 'http://api.example.com'])(
  'a production build refuses the API address %s',
  (apiUrl) => {
    const { stderr } = introspectConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

    expect(stderr).toContain('needs an https:// address');
  },
);

describe('a production build', () => {
  let infoPlist;
  let manifest;

  beforeAll(() => {
    const environment = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };
    const { ios, android } = JSON.parse(introspectConfig(environment).stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    manifest = android.manifest.manifest;
  });

  test('explains exactly the iOS permissions that its libraries link', () => {
    const entries = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Creel /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Creel /),
      NSMotionUsageDescription: expect.stringMatching(/^Creel /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Creel /),
    });
  });

  test('declares exactly the Android permissions that it uses', () => {
    const entries = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => [$['android:name'].split('.').at(-1), $['android:maxSdkVersion'] ?? 'any']);

    expect(Object.fromEntries(entries)).toEqual({
      ACCESS_COARSE_LOCATION: 'any',
      ACCESS_FINE_LOCATION: 'any',
      CAMERA: 'any',
      INTERNET: 'any',
      VIBRATE: 'any',
      WRITE_EXTERNAL_STORAGE: '28',
    });
  });

  test('registers the scheme of the Apple sign-in redirect', () => {
    const intentData = manifest.application[0].activity[0]['intent-filter'].map(({ data }) => data);

    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('creel');
    expect(intentData).toContainEqual([{ $: { 'android:scheme': 'creel' } }]);
  });
});

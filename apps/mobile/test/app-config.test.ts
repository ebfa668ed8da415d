import { APP_SCHEME } from '@benchmark/contracts';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import createConfig from '../app.config';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/palettes';

const PREBUILD_TIMEOUT_MS = 300_000;

function createConfigWith(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', environment);
  return createConfig();
}

test.each([
  [{ SERVER_URL: 'http://benchmark.example' }, 'SERVER_URL must be an https:// address'],
  [{ SERVER_URL: 'benchmark.example' }, 'SERVER_URL must be an https:// address'],
  [{ SERVER_URL: 'https://benchmark.example/api' }, 'SERVER_URL must have no path'],
  [{ EAS_BUILD_PROFILE: 'production' }, 'SERVER_URL must be set for a release build'],
  [{ APP_IDENTIFIER: 'my-app' }, 'APP_IDENTIFIER must be a reverse domain name'],
])('refuses the environment %j', (environment, expectedMessage) => {
  expect(() => createConfigWith(environment)).toThrow(expectedMessage);
});

test('removes a trailing slash from SERVER_URL', () => {
  expect(createConfigWith({ SERVER_URL: 'https://benchmark.example/' }).extra?.serverUrl).toBe(
    'https://benchmark.example',
  );
});

test('the splash screen has the backgrounds of the app', () => {
  const [, splashOptions] = createConfigWith({}).plugins.find(([name]) => name === 'expo-splash-screen');

  expect(splashOptions).toMatchObject({
    backgroundColor: LIGHT_PALETTE.background,
    dark: { backgroundColor: DARK_PALETTE.background },
  });
});

describe('expo prebuild', () => {
  let projectDirectory: string;

  /** Without the whitespace between tags. */
  function readGeneratedFile(path: string) {
    return readFileSync(join(projectDirectory, path), 'utf8').replace(/>\s+</g, '><');
  }

  beforeAll(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), 'benchmark-prebuild-'));
    for (const name of ['package.json', 'app.config.ts', 'assets']) {
      cpSync(join(__dirname, '..', name), join(projectDirectory, name), { recursive: true });
    }
    const expoDirectory = dirname(require.resolve('expo/package.json'));
    symlinkSync(dirname(expoDirectory), join(projectDirectory, 'node_modules'));
    execFileSync(process.execPath, [join(expoDirectory, 'bin/cli'), 'prebuild', '--no-install'], {
      cwd: projectDirectory,
      stdio: 'pipe',
      env: {
        PATH: process.env.PATH,
        HOME: projectDirectory,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        SERVER_URL: 'https://benchmark.example',
        APP_IDENTIFIER: 'org.example.reflex',
      },
    });
  }, PREBUILD_TIMEOUT_MS);

  afterAll(() => {
    rmSync(projectDirectory, { recursive: true });
  });

  const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
  const INFO_PLIST = 'ios/Benchmark/Info.plist';
  const PRIVACY_MANIFEST = 'ios/Benchmark/PrivacyInfo.xcprivacy';

  test.each([
    ['the Android package', 'android/app/build.gradle', "applicationId 'org.example.reflex'"],
    ['Android portrait', ANDROID_MANIFEST, 'android:screenOrientation="portrait"'],
    ['Android backup off', ANDROID_MANIFEST, 'android:allowBackup="false"'],
    ['the Android scheme', ANDROID_MANIFEST, `<data android:scheme="${APP_SCHEME}"/>`],
    ['Android link verification', ANDROID_MANIFEST, 'android:autoVerify="true"'],
    ['the Android link', ANDROID_MANIFEST, 'android:host="benchmark.example" android:pathPrefix="/c/"'],
    ['the iOS bundle', 'ios/Benchmark.xcodeproj/project.pbxproj', 'PRODUCT_BUNDLE_IDENTIFIER = "org.example.reflex"'],
    ['120 Hz on iOS', INFO_PLIST, '<key>CADisableMinimumFrameDurationOnPhone</key><true/>'],
    ['a status bar for each screen', INFO_PLIST, '<key>UIViewControllerBasedStatusBarAppearance</key><true/>'],
    ['HTTPS on iOS', INFO_PLIST, '<key>NSAllowsArbitraryLoads</key><false/>'],
    ['the iOS scheme', INFO_PLIST, `<key>CFBundleURLSchemes</key><array><string>${APP_SCHEME}</string>`],
    ['the iOS link', 'ios/Benchmark/Benchmark.entitlements', '<string>applinks:benchmark.example</string>'],
    ['no tracking', PRIVACY_MANIFEST, '<key>NSPrivacyTracking</key><false/>'],
    ['the reason for reading the boot time', PRIVACY_MANIFEST, '<string>35F9.1</string>'],
  ])('declares %s', (_description, path, expectedText) => {
    expect(readGeneratedFile(path)).toContain(expectedText);
  });

  test('keeps only the Android permissions that the app uses', () => {
    const permissions = readGeneratedFile(ANDROID_MANIFEST).matchAll(/android\.permission\.(\w+)"\/>/g);

    expect(Array.from(permissions, ([, name]) => name)).toEqual(['INTERNET', 'VIBRATE']);
  });

  test.each([
    ['Android cleartext traffic', ANDROID_MANIFEST, /usesCleartextTraffic/],
    ['iOS landscape', INFO_PLIST, /Landscape/],
    ['an iOS permission, apart from that of the dev client', INFO_PLIST, /NS(?!LocalNetwork)\w+UsageDescription/],
  ])('does not declare %s', (_description, path, pattern) => {
    expect(readGeneratedFile(path)).not.toMatch(pattern);
  });
});

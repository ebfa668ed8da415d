import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const LIGHT_BACKGROUND = '#f4f5f2';
const DARK_BACKGROUND = '#0c0e11';

const environmentSchema = z
  .object({
    /** The server's `PUBLIC_URL`. Without it, a development build uses the dev server. */
    SERVER_URL: z
      .url({ protocol: /^https$/, error: 'must be an https:// address' })
      .transform((url) => new URL(url))
      .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or credentials')
      .optional(),
    /** The iOS bundle identifier and the Android package name. */
    APP_IDENTIFIER: z
      .string()
      .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must be a reverse domain name of letters and digits')
      .default('com.example.benchmark'),
    SENTRY_DSN: z.url().optional(),
    EAS_PROJECT_ID: z.uuid().optional(),
    EAS_BUILD_PROFILE: z.string().default('development'),
  })
  .refine((environment) => environment.EAS_BUILD_PROFILE === 'development' || environment.SERVER_URL !== undefined, {
    path: ['SERVER_URL'],
    error: 'must be set for a release build',
  });

/** Expo's template and libraries request these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

/** Apple's reason codes for the APIs that React Native, the Expo modules and SQLite call. */
const REASON_BY_API_CATEGORY = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};

/** The identity's id and display name, its runs, and anonymous error reports. */
const COLLECTED_DATA = [
  { type: 'UserID', isLinked: true },
  { type: 'GameplayContent', isLinked: true },
  { type: 'CrashData', isLinked: false },
];

const PRIVACY_MANIFEST = {
  NSPrivacyTracking: false,
  NSPrivacyAccessedAPITypes: Object.entries(REASON_BY_API_CATEGORY).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, isLinked }) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

function parseEnvironment(): z.infer<typeof environmentSchema> {
  const result = environmentSchema.safeParse(process.env);
  if (!result.success) {
    throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('\n'));
  }
  return result.data;
}

export default function createConfig(): ExpoConfig {
  const { SERVER_URL, APP_IDENTIFIER, SENTRY_DSN, EAS_PROJECT_ID } = parseEnvironment();
  const linkHosts = SERVER_URL === undefined ? [] : [SERVER_URL.hostname];
  return {
    name: 'Benchmark',
    slug: 'benchmark',
    version: '1.0.0',
    scheme: 'benchmark',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      supportsTablet: false,
      associatedDomains: linkHosts.length > 0 ? linkHosts.map((host) => `applinks:${host}`) : undefined,
      config: { usesNonExemptEncryption: false },
      // Without this key, iOS limits an iPhone app to 60 Hz.
      infoPlist: { CADisableMinimumFrameDurationOnPhone: true },
      privacyManifests: PRIVACY_MANIFEST,
    },
    android: {
      package: APP_IDENTIFIER,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: DARK_BACKGROUND,
      },
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, pathPrefix: '/c/' }],
      })),
    },
    plugins: [
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: LIGHT_BACKGROUND,
          dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
        },
      ],
      // This plugin uploads source maps during a native build, and fails the build without Sentry credentials.
      ...(SENTRY_DSN === undefined ? [] : ['@sentry/react-native/expo']),
    ],
    extra: { serverUrl: SERVER_URL?.origin, sentryDsn: SENTRY_DSN, eas: { projectId: EAS_PROJECT_ID } },
  };
}

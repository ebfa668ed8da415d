const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Packages that publish only ES modules or untranspiled source, in addition to those of the preset. */
const TRANSFORMED_PACKAGES = ['d3-', 'internmap', 'kysely', 'lucide-react-native', 'burnt', '@sentry/', 'culori'];

function createProject(preset, testMatch) {
  const [presetIgnorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    displayName: preset.displayName.name.toLowerCase(),
    preset: `jest-expo/${preset.haste.defaultPlatform}`,
    testMatch: testMatch.map((pattern) => `<rootDir>/test/${pattern}`),
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      presetIgnorePattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    restoreMocks: true,
  };
}

// Components and native adapters are tested on both platforms, and platform-independent logic on one.
module.exports = {
  testTimeout: 30_000,
  projects: [
    createProject(getIOSPreset(), ['**/*.test.{ts,tsx}']),
    createProject(getAndroidPreset(), ['**/*.test.tsx', 'native/**/*.test.ts']),
  ],
};

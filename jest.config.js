const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

/** Screen and adapter tests run once for each platform; `*.ios.test.*` runs on iOS alone. */
function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/tests/support/moduleResolver.js',
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeMocks.ts'],
    testMatch: ['<rootDir>/tests/{screens,adapters}/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [`\\.${otherPlatform}\\.test\\.`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      moduleNameMapper,
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
};

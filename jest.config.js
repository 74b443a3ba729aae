const ES_MODULE_PACKAGES = 'bwip-js|p-limit|p-timeout|@scure|yocto-queue';

function onPlatform(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagesToSkip, ...otherPatterns] = preset.transformIgnorePatterns;

  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    resolver: '<rootDir>/test/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js', '<rootDir>/test/support/startZxing.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      packagesToSkip.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  // The first test of a cold run waits for React Native to be transformed.
  testTimeout: 120_000,
};

const { dirname } = require('node:path');

const lucideIcons = `${dirname(require.resolve('lucide-react-native'))}/icons`;

/** Every component test runs once as an iPhone and once as an Android phone. */
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: dirname(require.resolve('./package.json')),
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/setUpJest.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': `${lucideIcons}/$1.js`,
      '\\.css$': '<rootDir>/testing/noStyles.ts',
    },
  })),
};

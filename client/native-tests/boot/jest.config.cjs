const { projects, ...shared } = require('../../jest.config');

module.exports = {
  ...shared,
  projects: projects.map((project) => ({
    ...project,
    testMatch: ['<rootDir>/native-tests/boot/*.test.tsx'],
    // Jest has none of a phone's networking, so requests go through Node's.
    moduleNameMapper: {
      ...project.moduleNameMapper,
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
  })),
};

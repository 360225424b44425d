const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules or TypeScript, so Babel must compile them.
const COMPILED_PACKAGES = 'uuid|fast-check|pure-rand|phosphor-react-native|@shopify/flash-list';

const shared = {
  roots: ['<rootDir>/src'],
  transformIgnorePatterns: transformIgnorePatterns.map(pattern =>
    pattern.replace('(?!(', `(?!(${COMPILED_PACKAGES}|`),
  ),
};

// Logic (*.test.ts) runs once under Node. Screens (*.test.tsx) run under both phone presets.
const nodeProject = {
  ...shared,
  displayName: 'node',
  testMatch: ['**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts'],
};

const phoneProjects = ['ios', 'android'].map(platform => ({
  ...shared,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/src/test/setup.ts', '<rootDir>/src/test/setupNative.ts'],
}));

module.exports = { projects: [nodeProject, ...phoneProjects], workerIdleMemoryLimit: '2GB' };

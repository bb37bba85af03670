import { defineConfig } from 'vitest/config';

const timeouts = {
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 90_000 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'default',
          include: ['{apps,packages,dev,tests,bench}/**/*.test.ts'],
          exclude: ['**/node_modules/**', 'tests/services/**'],
          ...timeouts,
        },
      },
      { test: { name: 'services', include: ['tests/services/**/*.test.ts'], ...timeouts } },
    ],
  },
});

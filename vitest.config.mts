import { defineConfig } from 'vitest/config';

const SERVER_INTEGRATION_TESTS = 'server/src/**/*.integration.test.ts';

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{core,server}/src/**/*.test.ts', 'mobile/src/{api,lib,utils}/**/*.test.ts'],
          exclude: [SERVER_INTEGRATION_TESTS],
          isolate: false,
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'integration',
          include: [
            SERVER_INTEGRATION_TESTS,
            'tests/{api,boundaries,contract,integration,simulation,upgrade}/**/*.test.ts',
          ],
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});

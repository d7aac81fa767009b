import { defineConfig } from 'vitest/config';

const TESTS_WITH_MODULE_MOCKS = ['tests/ocr/workerDraft.test.js'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Tests mostly wait for PostgreSQL, so no core needs to stay free for the runner.
    maxWorkers: '100%',
    projects: [
      {
        extends: true,
        // Each file has its own app and database. Reloading the modules would cost a second a file.
        test: {
          name: 'shared',
          include: ['tests/**/*.test.js'],
          exclude: TESTS_WITH_MODULE_MOCKS,
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: TESTS_WITH_MODULE_MOCKS } },
    ],
  },
});

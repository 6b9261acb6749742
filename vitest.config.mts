import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The backend tests mostly wait for the emulator, so this also suits two cores.
    maxWorkers: 3,
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{shared,dev}/tests/**/*.test.ts',
            '{backend,frontend}/tests/unit/**/*.test.ts',
          ],
          setupFiles: ['shared/tests/setup.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'backend',
          include: ['backend/tests/**/*.test.ts'],
          exclude: ['backend/tests/unit/**'],
          setupFiles: ['shared/tests/setup.ts', 'backend/tests/support/setup.ts'],
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});

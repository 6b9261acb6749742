import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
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

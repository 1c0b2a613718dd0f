import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['tests/**/*.test.ts'],
          exclude: ['tests/emulator/**', 'tests/browser/**'],
          env: { TZ: 'Europe/Istanbul' },
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['tests/emulator/**/*.test.ts', 'tests/browser/**/*.test.ts'],
          globalSetup: 'tests/support/emulatorSetup.ts',
          fileParallelism: false,
          testTimeout: 240_000,
          hookTimeout: 480_000,
        },
      },
    ],
  },
});

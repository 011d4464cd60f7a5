import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    // A zone east of UTC exposes code that uses the process's zone instead of Cancún's.
    env: { TZ: 'Europe/Madrid' },
  },
});

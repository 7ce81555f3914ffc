import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,loglines,server,sandbox,scripts,tests}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    // These tests mostly wait on sockets, so more files than cores can run at once.
    maxWorkers: 4,
  },
});

import { defineConfig } from 'vitest/config';

const BUNDLING_TIME = 600_000;

export default defineConfig({
  test: {
    include: ['.ci/phones/*.test.ts'],
    testTimeout: BUNDLING_TIME,
    hookTimeout: BUNDLING_TIME,
    fileParallelism: false,
  },
});

import { defineConfig } from 'vitest/config';

function project(name: string, include: string[], more = {}) {
  return { extends: true as const, test: { name, include, ...more } };
}

export default defineConfig({
  test: {
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      project('backend', ['{contract,backend,stand-in}/test/**/*.test.ts'], {
        exclude: ['**/*.postgres.test.ts'],
      }),
      // All that touches the database runs a second time, on PostgreSQL.
      project('postgres', ['backend/test/**/*.test.ts'], {
        exclude: ['backend/test/sources/**', '**/*.sqlite.test.ts'],
        globalSetup: 'backend/test/support/postgresSetup.ts',
        setupFiles: 'backend/test/support/skipWithoutPostgres.ts',
      }),
      project('e2e', ['e2e/**/*.test.ts']),
      // These need the real pages and price series in ../shared.
      project('shared', ['.ci/shared/*.test.ts']),
    ],
  },
});

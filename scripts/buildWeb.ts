// Builds the app for the browser: tsx scripts/buildWeb.ts [OUTPUT_DIR]
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const output = resolve(process.argv[2] ?? 'dist/web');

execFileSync(
  process.execPath,
  [expo, 'export', '--platform', 'web', '--output-dir', output],
  {
    cwd: resolve(import.meta.dirname, '../mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 2, 2],
  },
);

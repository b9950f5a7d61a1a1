// Builds the app for the browser: tsx scripts/buildWeb.ts [OUTPUT_DIR]
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';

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

// The server sends these in place of the originals.
for (const name of readdirSync(output, { recursive: true, encoding: 'utf8' })) {
  if (/\.(js|css|ttf)$/.test(name)) {
    const file = join(output, name);
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

import { fileURLToPath } from 'node:url';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** A path under `dist/`, whether this runs from source, a bundle or a test. */
export function builtFile(name: string): string {
  const require = createRequire(fileURLToPath(import.meta.url));
  return join(dirname(require.resolve('#package')), 'dist', name);
}

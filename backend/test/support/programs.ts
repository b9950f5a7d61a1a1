import { existsSync, readdirSync } from 'node:fs';
import { delimiter } from 'node:path';
import which from 'which';

// Debian keeps PostgreSQL's server programs and nginx off most users' PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const extraFolders = [
  '/usr/sbin',
  ...(existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : []).map(
    version => `${DEBIAN_POSTGRES}/${version}/bin`,
  ),
];

export function findProgram(...names: string[]) {
  const path = [process.env.PATH, ...extraFolders].join(delimiter);
  const found = names.map(name => which.sync(name, { path, nothrow: true }));
  return found.find(Boolean) ?? null;
}

export const programs = {
  chromium: findProgram(
    ...(process.env.CHROMIUM_PATH
      ? [process.env.CHROMIUM_PATH]
      : ['chromium', 'chromium-browser', 'google-chrome']),
  ),
  postgres: findProgram('initdb'),
  nginx: findProgram('nginx'),
};

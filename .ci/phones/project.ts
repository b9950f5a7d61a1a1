import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { load } from 'cheerio';
import { afterAll } from 'vitest';

export const MOBILE = resolve(import.meta.dirname, '../../mobile');

export const resolveModule = createRequire(join(MOBILE, 'index.ts')).resolve;

export const packageDir = (name: string) =>
  dirname(resolveModule(`${name}/package.json`));

/** Paths are relative to mobile/, or absolute. */
export const readText = (path: string) =>
  readFileSync(resolve(MOBILE, path), 'utf8');

export const readXml = (path: string) => load(readText(path), { xml: true });

export const filesUnder = (folder: string, name: RegExp) =>
  readdirSync(resolve(MOBILE, folder), { recursive: true, encoding: 'utf8' })
    .filter(path => name.test(path))
    .sort();

export const FONTS = filesUnder('assets/fonts', /\.ttf$/);

export function run(command: string, args: string[], env = {}) {
  return promisify(execFile)(command, args, {
    cwd: MOBILE,
    env: { ...process.env, NODE_ENV: undefined, ...env },
    maxBuffer: Infinity,
  });
}

export async function autolink(command: string, platform: string) {
  const { stdout } = await run('node', [
    resolveModule('expo/bin/autolinking'),
    command,
    '--json',
    '--platform',
    platform,
  ]);
  return JSON.parse(stdout);
}

/** Removed after the calling file's tests. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'phones-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** The name under which Expo's `registerRootComponent` registers the app. */
export const ROOT_COMPONENT = 'main';

import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { transform } from 'esbuild';
import { beforeAll, describe, expect, test } from 'vitest';
import { releaseProblems } from '../../mobile/scripts/releaseSettings';
import { HOSTS_NEVER_CALLED } from './hostsNeverCalled';
import {
  filesUnder,
  MOBILE,
  packageDir,
  readText,
  resolveModule,
  run,
  scratchFolder,
} from './project';

const BUDGET_BYTES = 2_800_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
const HERMESC = join(
  packageDir('hermes-compiler'),
  process.platform === 'darwin' ? 'hermesc/osx-bin' : 'hermesc/linux64-bin',
  'hermesc',
);
const output = scratchFolder();

/** The two commands of the Gradle plugin's bundling task. */
async function bundleAsGradle(env) {
  const gradle = readText('android/app/build.gradle');
  const script = join(output, 'index.android.bundle');
  const bytecode = `${script}.hbc`;
  await run(
    'node',
    [
      resolveModule(gradle.match(/cliFile = resolveModule\("(.+)"\)/)[1]),
      gradle.match(/bundleCommand = "(.+)"/)[1],
      ...['--platform', 'android', '--dev', 'false', '--reset-cache'],
      ...['--entry-file', join(MOBILE, gradle.match(/entryFile.+"(.+)"/)[1])],
      ...['--bundle-output', script, '--assets-dest', join(output, 'res')],
      ...['--sourcemap-output', `${script}.map`, '--minify', 'false'],
      '--verbose',
    ],
    env,
  );
  await run(HERMESC, ['-w', '-emit-binary', '-O', '-out', bytecode, script]);
  return { script, bytecode };
}

/** The project's own build phase, with the variables that Xcode would set. */
async function bundleAsXcode(env) {
  const app = join(output, 'BankRates.app');
  mkdirSync(app, { recursive: true });
  await run(join(MOBILE, 'ios/bundle.sh'), [], {
    CONFIGURATION: 'Release',
    CONFIGURATION_BUILD_DIR: output,
    HERMES_CLI_PATH: HERMESC,
    PLATFORM_NAME: 'iphoneos',
    PROJECT_DIR: join(MOBILE, 'ios'),
    UNLOCALIZED_RESOURCES_FOLDER_PATH: 'BankRates.app',
    ...env,
  });
  return {
    script: join(output, 'main.jsbundle'),
    bytecode: join(app, 'main.jsbundle'),
  };
}

describe.each([
  ['android', bundleAsGradle],
  ['ios', bundleAsXcode],
])('the %s release bundle', (platform, bundle) => {
  const host = `${platform}.rates.example`;
  let files;
  let minified;

  beforeAll(async () => {
    files = await bundle({
      // A release empties Metro's cache, which other builds keep here too.
      TMPDIR: output,
      EXPO_PUBLIC_API_ORIGIN: `https://${host}`,
    });
    // Phones ship bytecode, so the build leaves the JavaScript unminified.
    ({ code: minified } = await transform(readText(files.script), {
      minify: true,
      legalComments: 'none',
    }));
  });

  test('compiles to Hermes bytecode', () => {
    expect(readFileSync(files.bytecode).toString('hex', 0, 8)).toBe(
      HERMES_MAGIC,
    );
  });

  test('keeps to the JavaScript budget', () => {
    const bytes = Buffer.byteLength(minified);
    const compiled = statSync(files.bytecode).size;
    console.log(`${platform}: ${bytes} bytes minified, ${compiled} compiled`);
    expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES);
  });

  test("has the store's billing and not the local one", () => {
    const source = readText(files.script);
    expect(readText('src/platform/billing/localBilling.ts')).toContain(
      'function createLocalBilling',
    );
    expect(source.includes('createStoreBilling')).toBe(true);
    expect(source.includes('createLocalBilling')).toBe(false);
  });

  test('can call no host but the API', () => {
    const hosts = new Set(
      minified.match(/(?<=\b(?:https?|wss?):\/\/)[\w-]+(\.[\w-]+)*/g),
    );
    expect([...hosts].filter(each => !(each in HOSTS_NEVER_CALLED))).toEqual([
      host,
    ]);
  });

  test.each([
    [undefined, 'is not set'],
    ['http://rates.example', 'must begin with https://'],
  ])('is refused for the address %s', async (address, reason) => {
    await expect(bundle({ EXPO_PUBLIC_API_ORIGIN: address })).rejects.toThrow(
      `error: EXPO_PUBLIC_API_ORIGIN ${reason}`,
    );
  });
});

test('the app leaves off the library features that would call their hosts', () => {
  const source = filesUnder('src', /\.tsx?$/)
    .map(file => readText(`src/${file}`))
    .join('');
  expect(source.includes('reachabilityShouldRun: () => false')).toBe(true);
  expect(source.match(/kitApi|useIAP|verifyPurchase/g)).toBeNull();
});

test.each([
  ['https://rates.example', undefined],
  ['https://rates.example:8443/', undefined],
  ['rates.example', 'https://'],
  ['https://localhost', 'the phone itself'],
  ['https://127.0.0.1:8000', 'the phone itself'],
  ['https://rates.example/api', 'origin alone'],
  ['https://user:secret@rates.example', 'origin alone'],
  [' HTTPS://Rates.example', 'written as https://rates.example'],
])('the release address "%s"', (address, problem) => {
  expect(releaseProblems({ EXPO_PUBLIC_API_ORIGIN: address })).toEqual(
    problem ? [expect.stringContaining(problem)] : [],
  );
});

test('a misspelt instant-alerts flag is refused, not taken as "on"', () => {
  expect(
    releaseProblems({
      EXPO_PUBLIC_API_ORIGIN: 'https://rates.example',
      EXPO_PUBLIC_INSTANT_ALERTS: 'false',
    }),
  ).toEqual([expect.stringContaining('EXPO_PUBLIC_INSTANT_ALERTS')]);
});

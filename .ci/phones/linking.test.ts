import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  autolink,
  filesUnder,
  MOBILE,
  packageDir,
  readText,
  resolveModule,
  run,
  scratchFolder,
} from './project';

const output = scratchFolder();

// Some packages hide package.json behind "exports", so resolving it can fail.
const NATIVE_PACKAGES = Object.keys(
  JSON.parse(readText('package.json')).dependencies,
).filter(name => existsSync(join(packageDir('expo'), '..', name, 'android')));

describe.each(['android', 'ios'])('%s', platform => {
  test('autolinking finds every native dependency', async () => {
    const { dependencies } = await autolink('react-native-config', platform);
    const { modules } = await autolink('resolve', platform);
    expect(NATIVE_PACKAGES).toContain('expo-iap');
    expect([
      ...Object.keys(dependencies),
      ...modules.map(each => each.packageName),
    ]).toEqual(expect.arrayContaining(NATIVE_PACKAGES));
  });

  test('no native module is installed twice', async () => {
    expect((await autolink('verify', platform)).duplicates).toEqual([]);
  });

  test("codegen reads the libraries' specifications", async () => {
    const folder = join(output, platform);
    await run('node', [
      join(packageDir('react-native'), 'scripts/generate-codegen-artifacts.js'),
      ...['--path', MOBILE, '--targetPlatform', platform],
      ...['--outputPath', folder],
    ]);
    const generated = filesUnder(folder, /\.h$/).join();
    for (const library of ['rnscreens', 'rnsvg', 'safeareacontext']) {
      expect(generated).toContain(library);
    }
  });
});

test('Gradle and CocoaPods call autolinking, and find what they look up', () => {
  expect(readText('android/settings.gradle')).toContain('useExpoModules()');
  expect(readText('ios/Podfile')).toContain('use_expo_modules!');

  const gradle = readText('android/app/build.gradle');
  expect(gradle).toContain('autolinkLibrariesWithApp()');
  const requests = gradle.match(/(?<=resolveModule\(")[^"]+/g);
  expect(requests.map(each => existsSync(resolveModule(each)))).not.toContain(
    false,
  );
});

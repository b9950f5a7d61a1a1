import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import {
  autolink,
  filesUnder,
  readText,
  readXml,
  run,
  ROOT_COMPONENT,
} from './project';

const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/app/bankrates/egypt`;
const APP = JSON.parse(readText('app.json'));
const manifest = readXml(`${MAIN}/AndroidManifest.xml`);

function permissions(xml: typeof manifest, removed = false) {
  return xml('uses-permission')
    .toArray()
    .filter(({ attribs }) => (attribs['tools:node'] === 'remove') === removed)
    .map(({ attribs }) => attribs['android:name'].split('.').at(-1))
    .sort();
}

test('asks only for the permissions in use', () => {
  expect(permissions(manifest)).toEqual([
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("keeps or removes each permission in a linked library's source", async () => {
  const { dependencies } = await autolink('react-native-config', 'android');
  const { modules } = await autolink('resolve', 'android');
  const folders = [
    ...Object.values(dependencies).map(each => each.platforms.android),
    ...modules.flatMap(each => each.projects),
  ].map(each => each.sourceDir);
  const wanted = folders
    .map(folder => join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(path => permissions(readXml(path)));

  expect(wanted).toContain('READ_EXTERNAL_STORAGE');
  expect([...permissions(manifest), ...permissions(manifest, true)]).toEqual(
    expect.arrayContaining(wanted),
  );
});

test('declares instant alerts, and the build flag removes all of it', () => {
  const service = manifest('service');
  expect(service.attr('android:foregroundServiceType')).toBe('specialUse');
  expect(service.find('property').attr('android:name')).toBe(
    'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
  );

  const [, flag, overlayPath] = readText('android/app/build.gradle').match(
    /setting\("(\w+)"\) == "off"\) \{\s+release\.manifest\.srcFile\("(.+)"\)/,
  );
  const overlay = readXml(`android/app/${overlayPath}`);
  expect(readText('src/config/instantAlerts.ts')).toContain(flag);
  expect(overlay('service').attr()).toEqual({
    'android:name': service.attr('android:name'),
    'tools:node': 'remove',
  });
  expect(permissions(overlay, true)).toEqual(
    permissions(manifest).filter(name => name.startsWith('FOREGROUND')),
  );
});

test('keeps storage out of backups and transfers', () => {
  expect(manifest('application').attr()).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`);
  for (const route of ['cloud-backup', 'device-transfer']) {
    const domains = rules(`${route} > exclude[path="."]`)
      .toArray()
      .map(rule => rule.attribs.domain);
    expect(domains).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref']),
    );
  }
});

test('starts the app right-to-left, under its Arabic name', () => {
  expect(manifest('application').attr('android:supportsRtl')).toBe('true');
  expect(readText(`${KOTLIN}/MainApplication.kt`)).toMatch(
    /forceRTL\(this, true\)\s+loadReactNative/,
  );
  expect(readText(`${KOTLIN}/MainActivity.kt`)).toContain(
    `= "${ROOT_COMPONENT}"`,
  );
  expect(readXml(`${MAIN}/res/values/strings.xml`)('string').text()).toBe(
    APP.expo.name,
  );
});

test('has every resource that its XML and the alerts name', () => {
  const files = filesUnder(`${MAIN}/res`, /\.xml$/);
  const defined = files.flatMap(file => {
    const [, type, name] = file.match(/^([a-z]+).*\/(\w+)\.xml$/);
    return type === 'values'
      ? readXml(`${MAIN}/res/${file}`)('resources > *')
          .toArray()
          .map(node => `@${node.tagName}/${node.attribs.name}`)
      : [`@${type}/${name}`];
  });
  const used = filesUnder(MAIN, /\.xml$/).flatMap(
    file => readText(`${MAIN}/${file}`).match(/@\w+\/\w+/g) ?? [],
  );
  const icons = filesUnder('src', /\.ts$/).flatMap(
    file => readText(`src/${file}`).match(/(?<=')ic_\w+/g) ?? [],
  );

  expect(icons).not.toEqual([]);
  expect(defined).toEqual(
    expect.arrayContaining([...used, ...icons.map(id => `@drawable/${id}`)]),
  );
});

test('commits no key, and pulls in no Firebase', async () => {
  const { stdout } = await run('git', ['ls-files']);
  expect(stdout).toContain('android/gradlew');
  expect(stdout).not.toMatch(/\.(keystore|jks|p12|mobileprovision)$/m);
  for (const file of ['build.gradle', 'gradle.properties']) {
    expect(readText(`android/${file}`)).not.toMatch(/firebase|playServices/i);
  }
});

import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { APP, ROOT, runExpo } from '../lib/run.js';

const require = createRequire(path.join(APP, 'package.json'));
const { AndroidConfig } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

let project;
const readText = (file) => readFile(path.join(project, file), 'utf8');

// Generates the Xcode and Gradle projects in a scratch copy. That needs neither SDK.
before(async () => {
  project = await mkdtemp(path.join(os.tmpdir(), 'proof-prebuild-'));
  for (const name of ['package.json', 'app.json', 'app.config.js', 'assets', 'locales']) {
    await cp(path.join(APP, name), path.join(project, name), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  await runExpo(['prebuild', '--no-install'], { cwd: project, env: { CI: '1' } });
});
after(() => rm(project, { recursive: true }));

test('Android asks for the camera and foreground location, and removes what libraries would add', async () => {
  const file = path.join(project, 'android/app/src/main/AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const permissions = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  assert.deepEqual(permissions(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  assert.ok(permissions(true).includes('RECORD_AUDIO'));
  assert.ok(permissions(true).includes('ACCESS_BACKGROUND_LOCATION'));
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS explains the camera and location in use in both languages, and asks for no microphone or tracking', async () => {
  const info = plist.parse(await readText('ios/ProofService/Info.plist'));
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.deepEqual(info.UIBackgroundModes.sort(), ['fetch', 'processing']);

  for (const language of ['en', 'es']) {
    const texts = require(`./locales/native/${language}.json`).ios;
    const strings = await readText(`ios/ProofService/Supporting/${language}.lproj/InfoPlist.strings`);
    for (const key of asked) {
      assert.ok(strings.includes(`${key} = "${texts[key]}"`), `${key} in ${language}`);
      if (language === 'en') assert.equal(info[key], texts[key]);
    }
  }
});

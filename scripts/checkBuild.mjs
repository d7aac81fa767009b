import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { UI_LANGUAGES } from '../domain/languages.js';

// Checks the production configuration and both phone bundles. It needs no native SDK.

const OUTPUT_DIRECTORY = 'dist';
const MAXIMUM_BUNDLE_BYTES = 5_000_000;
const ENVIRONMENT = {
  ...process.env,
  API_URL: 'https://mahalla.example',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
const INTROSPECT_ARGUMENTS = ['expo', 'config', '--type', 'introspect', '--json'];

function checkHttpsIsRequired() {
  const env = { ...ENVIRONMENT, API_URL: 'http://mahalla.example' };
  const { status, stderr } = spawnSync('npx', INTROSPECT_ARGUMENTS, { env, encoding: 'utf8' });
  assert.notEqual(status, 0);
  assert.match(stderr, /API_URL must be/);
}

function checkNativeConfiguration() {
  const config = JSON.parse(execFileSync('npx', INTROSPECT_ARGUMENTS, { env: ENVIRONMENT }));
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;

  const androidPermissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  assert.deepEqual(iosPermissions.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);

  assert.deepEqual(Object.keys(config.locales), UI_LANGUAGES);
  assert.equal(manifest.application[0].$['android:supportsRtl'], 'true');
  assert.deepEqual(ios.entitlements['com.apple.developer.associated-domains'], [
    'applinks:mahalla.example',
  ]);
  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('mahalla'));
}

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const findFile = (extension) =>
    path.join(
      directory,
      readdirSync(directory).find((name) => name.endsWith(extension)),
    );

  const { sources } = JSON.parse(readFileSync(findFile('.map'), 'utf8'));
  assert.ok(sources.some((source) => source.endsWith('src/App.js')));
  assert.deepEqual(
    sources.filter((source) => /^\/?(dev|tests|server)\//.test(source)),
    [],
  );

  const byteCount = statSync(findFile('.hbc')).size;
  console.log(`${platform} bundle: ${(byteCount / 1e6).toFixed(2)} MB`);
  assert.ok(
    byteCount <= MAXIMUM_BUNDLE_BYTES,
    `The ${platform} bundle exceeds ${MAXIMUM_BUNDLE_BYTES} bytes`,
  );
}

checkHttpsIsRequired();
checkNativeConfiguration();
execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: ENVIRONMENT,
  stdio: 'inherit',
});
['android', 'ios'].forEach(checkBundle);

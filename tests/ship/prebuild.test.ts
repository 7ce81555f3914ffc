import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { offlineEnv, root } from '../../scripts/lib/bootstrap.js';
import { scratchFolder } from '../support/scratch.ts';
import { run, userEnv } from './processes.ts';

const require = createRequire(import.meta.url);
const scratch = scratchFolder();
const cwd = path.join(scratch.path, 'app');
const read = (file) => readFileSync(path.resolve(cwd, file), 'utf8');
afterAll(scratch.remove);

let plist, manifest, application, activity;
beforeAll(async () => {
  for (const part of [
    'package.json',
    'app/package.json',
    'app/app.config.ts',
    'app/withReleaseBuilds.ts',
    'app/assets',
    'app/src/theme',
  ]) {
    cpSync(path.join(root, part), path.join(scratch.path, part), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(scratch.path, 'node_modules'));
  const env = {
    ...userEnv,
    ...offlineEnv,
    CI: '1',
    APP_ID: 'com.example.oncall',
    BUILD_NUMBER: '7',
    DEV_BUILD: '',
  };
  await run(path.join(root, 'node_modules/.bin/expo'), ['prebuild', '--no-install'], { cwd, env });

  plist = require('@expo/plist').default.parse(read('ios/HerokuManagement/Info.plist'));
  const { readAndroidManifestAsync } = require('expo/config-plugins').AndroidConfig.Manifest;
  ({ manifest } = await readAndroidManifestAsync(path.join(cwd, 'android/app/src/main/AndroidManifest.xml')));
  [application] = manifest.application;
  [activity] = application.activity;
}, 180_000);

test('it turns every way, and shares the screen without restarting', () => {
  expect(plist.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(plist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  expect(plist).toMatchObject({ UIRequiresFullScreen: false, UILaunchStoryboardName: 'SplashScreen' });
  expect(read('ios/HerokuManagement.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');

  expect(activity.$['android:screenOrientation']).toBe('unspecified');
  expect(JSON.stringify(application)).not.toContain('resizeableActivity');
  expect(activity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['orientation', 'screenSize', 'smallestScreenSize', 'screenLayout', 'uiMode']),
  );
});

test('the keyboard resizes the window, as react-native-keyboard-controller expects', () => {
  expect(activity.$['android:windowSoftInputMode']).toBe('adjustResize');
  expect(read('android/gradle.properties')).toContain('edgeToEdgeEnabled=true');
});

test('a release build allows no clear text, and fetches no updates', () => {
  expect(plist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  const allowing = globSync('android/app/src/*/AndroidManifest.xml', { cwd }).filter((file) =>
    /usesCleartextTraffic|networkSecurityConfig/.test(read(file)),
  );
  expect(allowing.map((file) => file.split('/')[3]).sort()).toEqual(['debug', 'debugOptimized']);
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test("Android's release build takes its key from the environment, and not from the template", () => {
  const gradle = read('android/app/build.gradle');
  const assignments = [...gradle.matchAll(/signingConfig (?:= )?([\w.]+)/g)].map(([, key]) => key);
  expect(assignments.at(-1)).toBe('releaseKey');
  expect(gradle).toMatch(/!hasReleaseKey.*packageRelease.*\n.*throw new GradleException/);
});

test('the iOS release build keeps a source map', () => {
  const configurations = read('ios/HerokuManagement.xcodeproj/project.pbxproj').split(
    'isa = XCBuildConfiguration',
  );
  const keeping = configurations.filter((text) => text.includes('SOURCEMAP_FILE'));
  expect(new Set(keeping.map((text) => /name = (\w+);/.exec(text)[1]))).toEqual(new Set(['Release']));
});

test('the token and the cache are left out of backups and transfers', () => {
  expect(plist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(application.$['android:allowBackup']).toBe('false');

  // AsyncStorage is a database, and rules that include only preferences leave it out.
  const rulesName = application.$['android:dataExtractionRules'].replace('@', '');
  const rules = read(path.join(root, `node_modules/expo-secure-store/android/src/main/res/${rulesName}.xml`));
  const transfer = /<device-transfer>.*<\/device-transfer>/s.exec(rules)[0];
  expect(transfer.match(/<include domain="\w+"/g)).toEqual(['<include domain="sharedpref"']);
  expect(transfer).toContain('<exclude domain="sharedpref" path="SecureStore');
});

test('it asks for the network, the app lock and the vibration motor only', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual([
    'android.permission.INTERNET',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
  ]);
  expect(
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription']);
});

test('it has its identifiers, URL scheme, icons and splash', () => {
  expect(read('android/app/build.gradle')).toMatch(
    /applicationId (= )?['"]com.example.oncall['"].*versionCode (= )?7\b/s,
  );
  expect(read('ios/HerokuManagement.xcodeproj/project.pbxproj')).toContain('= "com.example.oncall"');
  expect(plist.CFBundleVersion).toBe('7');
  expect(plist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('heroku-management');
  expect(JSON.stringify(activity['intent-filter'])).toContain('"android:scheme":"heroku-management"');

  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(read('android/app/src/main/res/values/colors.xml')).toContain('"iconBackground">#05E6F2');
  expect(read('android/app/src/main/res/values-night/colors.xml')).toContain(
    '"splashscreen_background">#121212',
  );
  for (const picture of ['AppIcon.appiconset', 'SplashScreenLogo.imageset']) {
    expect(globSync(`ios/*/Images.xcassets/${picture}/*.png`, { cwd })).not.toEqual([]);
  }
});

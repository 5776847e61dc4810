import { cpSync, existsSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, runPackageBinary } from './buildTools';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

let projectDirectory: string;
let mainManifest: Manifest;
let releaseManifest: Manifest;

function getGeneratedPath(relativePath: string): string {
  return path.join(projectDirectory, 'android', relativePath);
}

function listPermissions(manifests: Manifest[], mergeRule?: 'remove'): string[] {
  return manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === mergeRule)
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
}

/** Covers the linked packages. Maven dependencies add manifests that only Gradle can resolve. */
function readLibraryManifests(): Promise<Manifest[]> {
  const runAutolinking = (command: string) =>
    JSON.parse(runPackageBinary('expo-modules-autolinking', [command, '-p', 'android', '--json']));
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values<{ platforms: { android: object } }>(
    runAutolinking('react-native-config').dependencies,
  ).map(({ platforms }) => platforms.android);
  const manifestPaths = [...expoProjects, ...reactNativeProjects]
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)));
}

beforeAll(async () => {
  projectDirectory = createTemporaryDirectory();
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runPackageBinary('expo', ['prebuild', projectDirectory, '--platform', 'android', '--no-install']);
  const readManifest = (sourceSet: string) =>
    readAndroidManifestAsync(getGeneratedPath(`app/src/${sourceSet}/AndroidManifest.xml`));
  mainManifest = await readManifest('main');
  releaseManifest = await readManifest('release');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('a release build requests only the permissions that the app uses', async () => {
  const removedPermissions = listPermissions([mainManifest, releaseManifest], 'remove');

  const permissions = listPermissions([mainManifest, ...(await readLibraryManifests())]).filter(
    (permission) => !removedPermissions.includes(permission),
  );

  expect(new Set(permissions)).toEqual(
    new Set(['QUERY_ALL_PACKAGES', 'VIBRATE', 'WRITE_SECURE_SETTINGS']),
  );
});

test('a debug build keeps the permission to reach Metro', () => {
  expect(listPermissions([mainManifest])).toContain('INTERNET');
});

test('app data is excluded from backup', () => {
  expect(getMainApplicationOrThrow(mainManifest).$['android:allowBackup']).toBe('false');
});

test('predictive back is off, so BackHandler receives the back button', () => {
  const attributes = getMainApplicationOrThrow(mainManifest).$;

  expect(attributes['android:enableOnBackInvokedCallback']).toBe('false');
});

test('a density change recreates the activity', () => {
  const handledChanges = getMainActivityOrThrow(mainManifest).$['android:configChanges'];

  expect(handledChanges?.split('|')).not.toContain('density');
});

test('the minimum API level is 28', () => {
  const gradleProperties = readFileSync(getGeneratedPath('gradle.properties'), 'utf8');

  expect(gradleProperties).toMatch(/^android\.minSdkVersion=28$/m);
});

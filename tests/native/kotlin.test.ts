import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createAndroidBinDirectory } from './androidShell';

const TEST_SOURCE_DIRECTORY = path.join(__dirname, 'kotlin');

const jvmSourcePaths = readdirSync('modules', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => /\/src\/main\/.*\/jvm\/\w+\.kt$/.test(filePath))
  .map((filePath) => path.join('modules', filePath));

const testClassNames = readdirSync(TEST_SOURCE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('Test.kt'))
  .map((fileName) => path.basename(fileName, '.kt'));

/** A test is a method whose name is in backticks. */
function listTestNames(className: string): string[] {
  const source = readFileSync(path.join(TEST_SOURCE_DIRECTORY, `${className}.kt`), 'utf8');
  return source.match(/(?<=fun `)[^`]+/g) ?? [];
}

let binDirectory: string;
let jarPath: string;

beforeAll(() => {
  binDirectory = createAndroidBinDirectory();
  jarPath = path.join(binDirectory, 'tests.jar');
  execFileSync('kotlinc', [
    ...['-language-version', '2.1', '-api-version', '2.1'],
    // Android 9 lacks the classes and methods that later Java versions added.
    '-Xjdk-release=1.8',
    ...['-include-runtime', '-d', jarPath],
    ...jvmSourcePaths,
    TEST_SOURCE_DIRECTORY,
  ]);
});

afterAll(() => rmSync(binDirectory, { recursive: true }));

describe.each(testClassNames)('%s', (className) => {
  test.each(listTestNames(className))('%s', (testName) => {
    const javaArguments = [`-Djava.io.tmpdir=${binDirectory}`, '-cp', jarPath, 'TestSupportKt'];

    const { status, stderr } = spawnSync('java', [...javaArguments, className, testName], {
      encoding: 'utf8',
      env: { ...process.env, PATH: `${binDirectory}:${process.env.PATH}` },
      timeout: 60_000,
    });

    expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  });
});

import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runPackageBinary } from './buildTools';

let outputDirectory: string;
let sourcePaths: string[];

beforeAll(() => {
  outputDirectory = createTemporaryDirectory();
  runPackageBinary('expo', [
    ...['export', '--platform', 'android', '--no-bytecode', '--source-maps'],
    ...['--output-dir', outputDirectory],
  ]);
  sourcePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((filePath) => {
      return JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8')).sources;
    });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('the Android bundle holds the Android adapters', () => {
  expect(sourcePaths).toContain('/src/adapters/createAndroidPorts.ts');
});

test('the Android bundle holds no development code', () => {
  expect(sourcePaths.filter((source) => /^\/(dev|tests|benchmarks)\//.test(source))).toEqual([]);
});

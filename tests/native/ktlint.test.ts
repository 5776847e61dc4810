import { spawnSync } from 'node:child_process';

test('ktlint accepts every Kotlin file', () => {
  const { status, stdout } = spawnSync('ktlint', ['modules/**/*.kt', 'tests/**/*.kt'], {
    encoding: 'utf8',
  });

  expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
});

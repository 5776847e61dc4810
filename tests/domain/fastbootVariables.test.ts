import { parseFastbootVariables } from '@/domain/otg/fastbootVariables';

test.each([
  ['product:husky', 'product', 'husky'],
  ['unlocked: no', 'unlocked', 'no'],
  ['variant:', 'variant', ''],
  ['battery-soc:68 %', 'battery-soc', '68 %'],
  ['fingerprint:a/b:15/1:user/keys', 'fingerprint', 'a/b:15/1:user/keys'],
  ['partition-size:cache:    0x1000', 'partition-size:cache', '0x1000'],
  ['partition-type:boot_a: raw data', 'partition-type:boot_a', 'raw data'],
  ['slot-successful:a:yes', 'slot-successful:a', 'yes'],
  ['slot-successful:yes', 'slot-successful', 'yes'],
  ['\tDevice unlocked: true\n', 'Device unlocked', 'true'],
])('parses %j', (line, expectedName, expectedValue) => {
  expect([...parseFastbootVariables([line])]).toEqual([[expectedName, expectedValue]]);
});

test('concatenates the fragments of a split value', () => {
  const variables = parseFastbootVariables(['build[0]: moto/g:7.', 'build[1]: 0/13:user']);

  expect([...variables]).toEqual([['build', 'moto/g:7.0/13:user']]);
});

test('preserves spaces at fragment boundaries', () => {
  const variables = parseFastbootVariables(['kernel[0]: a ', 'kernel[1]: b', 'kernel[2]:  c']);

  expect(variables.get('kernel')).toBe('a b c');
});

test('restarts a split value that is listed twice', () => {
  const variables = parseFastbootVariables(['id[0]: a', 'id[1]: b', 'id[0]: a', 'id[1]: b']);

  expect(variables.get('id')).toBe('ab');
});

test('skips lines without a name', () => {
  expect(parseFastbootVariables(['', 'Listing variables', ': value']).size).toBe(0);
});

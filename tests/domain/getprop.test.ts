import * as fc from 'fast-check';

import { parseGetprop } from '@/domain/otg/getprop';

function parseToObject(output: string): Record<string, string> {
  return Object.fromEntries(parseGetprop(output));
}

test('reads one property per record', () => {
  expect(parseToObject('[ro.product.model]: [Pixel 8]\n[ro.secure]: [1]\n')).toEqual({
    'ro.product.model': 'Pixel 8',
    'ro.secure': '1',
  });
});

test.each([
  ['an empty value', ''],
  ['a trailing space', '10.3 '],
  ['brackets', '["a"], [b]'],
  ['the record separator', 'a]: [b'],
  ['several lines', 'reboot,ota,2\nreboot,ota,1'],
  ['an inner line that ends in a bracket', '[a]\n[b]'],
  ['a trailing line break', 'value\n'],
])('preserves %s', (_description, value) => {
  expect(parseToObject(`[first]: [${value}]\n[second]: [2]\n`)).toEqual({
    first: value,
    second: '2',
  });
});

test.each(['\r\n', '\r\r\n'])('normalizes the line ending %j', (lineEnding) => {
  const output = '[first]: [a\nb]\n[second]: [2]\n'.replaceAll('\n', lineEnding);

  expect(parseToObject(output)).toEqual({ first: 'a\nb', second: '2' });
});

test('skips text that is not part of a record', () => {
  expect(parseToObject('WARNING: linker\n[name]: [value]\nAccess denied\n')).toEqual({
    name: 'value',
  });
});

test('keeps the start of a truncated last value', () => {
  expect(parseToObject('[name]: [val')).toEqual({ name: 'val' });
});

test('returns no properties for empty output', () => {
  expect(parseGetprop('').size).toBe(0);
});

test('recovers every property that getprop prints', () => {
  const properties = fc.dictionary(
    fc.stringMatching(/^[\w.@-]+$/),
    fc.string({ unit: 'grapheme' }),
  );

  fc.assert(
    fc.property(properties, (expectedProperties) => {
      const entries = Object.entries(expectedProperties);
      const output = entries.map(([name, value]) => `[${name}]: [${value}]\n`).join('');

      expect([...parseGetprop(output)]).toEqual(entries);
    }),
  );
});

import * as fc from 'fast-check';

import { maskImeis } from '@/domain/history/maskImeis';
import {
  MAX_STORED_OUTPUT_BYTES,
  truncateOutput,
  TRUNCATION_MARKER,
} from '@/domain/history/storedOutput';

test('keeps output of exactly the limit', () => {
  const output = 'x'.repeat(MAX_STORED_OUTPUT_BYTES);

  expect(truncateOutput(output)).toBe(output);
});

test('truncates to a prefix of whole characters within the byte limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 4 }), (unit) => {
      const output = `>${unit.repeat(MAX_STORED_OUTPUT_BYTES)}`;

      const storedOutput = truncateOutput(output);

      expect(Buffer.byteLength(storedOutput)).toBeLessThanOrEqual(MAX_STORED_OUTPUT_BYTES);
      expect(output.startsWith(storedOutput.slice(0, -TRUNCATION_MARKER.length))).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('masks an IMEI and leaves other long numbers', () => {
  expect(maskImeis('imei: 356938035643809\npartition-size:userdata: 000000001a2b3c4d')).toBe(
    'imei: ***********3809\npartition-size:userdata: 000000001a2b3c4d',
  );
});

import * as fc from 'fast-check';

import { MAX_CAPTURED_OUTPUT_BYTES } from '@/domain/commands/shellResult';
import { createOutputCollector } from '@/protocols/adb/outputCollector';

function collectChunks(chunks: Uint8Array[], convertsCrlf = false) {
  let streamedText = '';
  const collector = createOutputCollector({
    stream: 'stdout',
    convertsCrlf,
    onOutput: ({ text }) => (streamedText += text),
  });
  chunks.forEach(collector.appendBytes);
  collector.flushOutput();
  return { capturedText: collector.getCapturedText(), streamedText };
}

test('decodes arbitrary chunks, valid or not, like one decode of all bytes', () => {
  const asciiChunks = fc.string({ size: 'large' }).map((text) => Buffer.from(text));

  fc.assert(
    fc.property(fc.array(fc.oneof(fc.uint8Array(), asciiChunks)), (chunks) => {
      expect(collectChunks(chunks).capturedText).toBe(Buffer.concat(chunks).toString());
    }),
  );
});

test('converts CRLF across any chunk boundaries', () => {
  const parts = fc.array(fc.string({ unit: fc.constantFrom('\r', '\n', 'a'), maxLength: 3 }));

  fc.assert(
    fc.property(parts, (texts) => {
      const chunks = texts.map((text) => Buffer.from(text));

      expect(collectChunks(chunks, true).capturedText).toBe(texts.join('').replace(/\r\n/g, '\n'));
    }),
  );
});

describe('with a character across the capture limit', () => {
  const prefix = 'a'.repeat(MAX_CAPTURED_OUTPUT_BYTES - 1);
  const chunks = [Buffer.from(`${prefix}€z`)];

  test('captures only the characters before it', () => {
    expect(collectChunks(chunks).capturedText.replace(/^a+/, '')).toBe('');
  });

  test('captures up to the limit', () => {
    expect(collectChunks(chunks).capturedText).toHaveLength(prefix.length);
  });

  test('streams the complete text', () => {
    expect(collectChunks(chunks).streamedText.slice(prefix.length)).toBe('€z');
  });
});

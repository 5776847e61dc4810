import * as fc from 'fast-check';

import type { TargetId } from '../../dev/usb/profiles/targetProfiles';
import { settleWithin } from './support/fakeTime';
import { createSeededRandomBytes } from './support/seededRandom';
import { connectAuthorizedTarget, createBytesReader } from './support/simulatedTarget';
import { createTestKey } from './support/testKey';

const DESTINATION_PATH = '/data/local/tmp/Übung.apk';
const UPLOAD_OPTIONS = { idleTimeoutMs: 30_000 };
const FILE_BYTES = createSeededRandomBytes(1)(1024 * 1024);
const key = createTestKey();

beforeEach(() => jest.useFakeTimers());

describe.each<TargetId>(['pixel', 'android6'])('%s', (id) => {
  test('receives exactly the bytes of a file of any size', async () => {
    const { adb, target } = await connectAuthorizedTarget(id, key);
    let chunks: Buffer[] = [];
    jest.spyOn(target.getPhone(), 'openFileWriter').mockReturnValue({
      writeBytes: (bytes) => chunks.push(Buffer.from(bytes)),
    });

    await fc.assert(
      fc.asyncProperty(fc.nat(FILE_BYTES.length), async (sizeBytes) => {
        const expectedBytes = FILE_BYTES.subarray(0, sizeBytes);
        chunks = [];

        await adb.pushFile(createBytesReader(expectedBytes), DESTINATION_PATH, UPLOAD_OPTIONS);

        expect(Buffer.concat(chunks).equals(expectedBytes)).toBe(true);
      }),
      { numRuns: 20, examples: [[0], [504], [4088], [65_536], [262_112]] },
    );
  });

  test('succeeds without violating a wire rule', async () => {
    const { adb, target } = await connectAuthorizedTarget(id, key);

    const result = await adb.pushFile(
      createBytesReader(FILE_BYTES),
      DESTINATION_PATH,
      UPLOAD_OPTIONS,
    );

    expect([result.exitCode, target.violations]).toEqual([0, []]);
  });

  test('reports progress that ends at the file size', async () => {
    const { adb } = await connectAuthorizedTarget(id, key);
    const onProgress = jest.fn();

    await adb.pushFile(createBytesReader(FILE_BYTES), DESTINATION_PATH, {
      ...UPLOAD_OPTIONS,
      onProgress,
    });

    expect(onProgress).toHaveBeenLastCalledWith(FILE_BYTES.length);
  });

  test('reports the reason of a FAIL', async () => {
    const { adb } = await connectAuthorizedTarget(id, key);

    const result = await adb.pushFile(createBytesReader(FILE_BYTES), '/system/a', UPLOAD_OPTIONS);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('denied') });
  });
});

test('stops reading the file after an early FAIL', async () => {
  const { adb } = await connectAuthorizedTarget('pixel', key);
  const reader = createBytesReader(FILE_BYTES);

  await adb.pushFile(reader, '/system/a', UPLOAD_OPTIONS);

  expect(reader.readBytes(1)).toHaveLength(1);
});

test('ends as aborted when the signal aborts during the upload', async () => {
  const { adb } = await connectAuthorizedTarget('pixel', key);
  const controller = new AbortController();

  const result = await adb.pushFile(createBytesReader(FILE_BYTES), DESTINATION_PATH, {
    ...UPLOAD_OPTIONS,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  expect(result.termination).toBe('aborted');
});

test('ends as timeout when the device falls silent during the upload', async () => {
  const { adb, target } = await connectAuthorizedTarget('pixel', key);

  const result = adb.pushFile(createBytesReader(FILE_BYTES), DESTINATION_PATH, {
    ...UPLOAD_OPTIONS,
    onProgress: () => target.updateState({ fault: 'silent' }),
  });

  expect((await settleWithin(UPLOAD_OPTIONS.idleTimeoutMs, result)).termination).toBe('timeout');
});

test('rethrows a read error and leaves no partial file', async () => {
  const { adb, target } = await connectAuthorizedTarget('pixel', key);
  const reader = createBytesReader(FILE_BYTES);
  jest.spyOn(reader, 'readBytes').mockImplementation(() => {
    throw new Error('read failed');
  });

  const result = adb.pushFile(reader, DESTINATION_PATH, UPLOAD_OPTIONS);

  await expect(settleWithin(0, result)).rejects.toThrow('read failed');
  expect(Object.keys(target.getPhone().state.files)).not.toContain(DESTINATION_PATH);
});

test('rejects a destination path above the limit of the sync protocol', async () => {
  const { adb } = await connectAuthorizedTarget('pixel', key);

  const result = adb.pushFile(createBytesReader(FILE_BYTES), 'a'.repeat(1024), UPLOAD_OPTIONS);

  await expect(result).rejects.toThrow(RangeError);
});

import * as fc from 'fast-check';

import { parseBanner } from '@/protocols/adb/banner';
import { AdbCommand, decodeHeader, encodeHeader } from '@/protocols/adb/packet';
import { readPayload } from '@/protocols/adb/packetReader';
import { createPacketWriter } from '@/protocols/adb/packetWriter';
import { createUsbLink } from '@/protocols/usbLink';

import { createScriptedConnection, MAX_PACKET_SIZE } from './support/scriptedConnection';

const uint32s = fc.integer({ min: 0, max: 0xffffffff });
const headers = fc.record(
  { command: uint32s, arg0: uint32s, arg1: uint32s, payloadLength: uint32s },
  { noNullPrototype: true },
);

async function writePayloads(payloads: Uint8Array[], { hasChecksum = true } = {}) {
  const connection = createScriptedConnection();
  const writer = createPacketWriter(connection, createUsbLink(connection));
  if (!hasChecksum) writer.disableChecksum();
  payloads.forEach((payload) => writer.sendPacket(AdbCommand.WRTE, 1, 2, payload));
  await jest.advanceTimersByTimeAsync(0);
  return connection.writtenTransfers.map((transfer) => Buffer.from(transfer));
}

beforeEach(() => jest.useFakeTimers());

test('writes six little-endian fields with the byte sum as checksum', async () => {
  const [header] = await writePayloads([Uint8Array.of(0xff, 0x02, 0x03)]);

  expect(header?.toString('hex').match(/.{8}/g)).toEqual([
    '57525445',
    '01000000',
    '02000000',
    '03000000',
    '04010000',
    'a8adabba',
  ]);
});

test('writes checksum 0 once the checksum is disabled', async () => {
  const [header] = await writePayloads([Uint8Array.of(1)], { hasChecksum: false });

  expect(header?.readUInt32LE(16)).toBe(0);
});

test.each([
  [0, [24]],
  [MAX_PACKET_SIZE - 1, [24, 511]],
  [MAX_PACKET_SIZE, [24, 512, 0]],
  [MAX_PACKET_SIZE * 2, [24, 1024, 0]],
])('writes a payload of %i bytes as the transfers %j', async (payloadLength, expectedLengths) => {
  const transfers = await writePayloads([new Uint8Array(payloadLength)]);

  expect(transfers.map(({ length }) => length)).toEqual(expectedLengths);
});

test('does not interleave the transfers of concurrent packets', async () => {
  const transfers = await writePayloads([new Uint8Array(512), new Uint8Array(3)]);

  expect(transfers.map(({ length }) => length)).toEqual([24, 512, 0, 24, 3]);
});

test('decodes every header that it encodes', () => {
  fc.assert(
    fc.property(headers, uint32s, (header, checksum) => {
      expect(decodeHeader(encodeHeader(header, checksum))).toEqual(header);
    }),
  );
});

test('rejects a header with any bit of the magic flipped', () => {
  fc.assert(
    fc.property(headers, fc.nat(31), (header, bitIndex) => {
      const bytes = Buffer.from(encodeHeader(header, 0));
      bytes.writeInt32LE(bytes.readInt32LE(20) ^ (1 << bitIndex), 20);

      expect(decodeHeader(bytes)).toBeNull();
    }),
  );
});

test('reassembles a payload from any transfers', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array()), async (transfers) => {
      const expectedPayload = Buffer.concat(transfers);
      const connection = createScriptedConnection();
      connection.queueTransfers(...transfers);

      const payload = await readPayload(connection, expectedPayload.length, 4096);

      expect([...payload]).toEqual([...expectedPayload]);
    }),
  );
});

test('parses a banner', () => {
  const text = 'device::ro.product.name=n;ro.product.model=A: B;ro.product.device=d;features=a,b';

  expect(parseBanner(text)).toEqual({
    state: 'device',
    productName: 'n',
    model: 'A: B',
    deviceCodename: 'd',
    features: ['a', 'b'],
  });
});

test('parses an old banner without features', () => {
  expect(parseBanner('recovery::ro.product.model=m;')).toMatchObject({
    state: 'recovery',
    model: 'm',
    features: [],
  });
});

test('treats an unknown banner state as host', () => {
  expect(parseBanner('other::').state).toBe('host');
});

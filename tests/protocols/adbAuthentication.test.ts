import { connectAdb } from '@/protocols/adb/adbConnection';
import { HANDSHAKE_TIMEOUT_MS } from '@/protocols/adb/handshake';

import type { TargetId } from '../../dev/usb/profiles/targetProfiles';
import type { TargetState } from '../../dev/usb/targetState';
import { isPendingAfter, settleWithin } from './support/fakeTime';
import { attachTarget, claimInterface, connectAuthorizedTarget } from './support/simulatedTarget';
import { createTestKey } from './support/testKey';

const ONE_HOUR_MS = 3_600_000;
const key = createTestKey();

async function startHandshake(id: TargetId, state: Partial<TargetState> = {}) {
  const { bus, target, connection } = await attachTarget(id, state);
  const controller = new AbortController();
  const onAuthorizationPending = jest.fn();
  const handshake = connectAdb(connection, {
    key,
    onAuthorizationPending,
    signal: controller.signal,
  });
  await isPendingAfter(0, handshake);
  return { bus, target, controller, handshake, onAuthorizationPending };
}

beforeEach(() => jest.useFakeTimers());

describe.each<TargetId>([
  'pixel',
  'samsung',
  'samsungSecondConfiguration',
  'android6',
  'qualcomm',
  'mediatek',
])('%s', (id) => {
  test('connects after the user accepts the prompt', async () => {
    const { target, handshake } = await startHandshake(id, { mode: 'android' });

    target.adbPrompt.answerPrompt('allowOnce');

    const expectedModel = target.getPhone().state.properties['ro.product.model'];
    expect((await handshake).banner).toMatchObject({ state: 'device', model: expectedModel });
  });

  test('accepts the signature on the attach after "Always allow"', async () => {
    const { bus, target, handshake } = await startHandshake(id, { mode: 'android' });
    target.adbPrompt.answerPrompt('allowAlways');
    await (await handshake).closeConnection();
    bus.detachTarget(id);
    bus.attachTarget(id);

    await settleWithin(0, connectAdb(await claimInterface(bus, id), { key }));

    expect(target.adbPrompt.getShownCount()).toBe(1);
  });

  test('discards the packets of an earlier session', async () => {
    const state = { mode: 'android', hasStalePackets: true } as const;

    const { adb } = await connectAuthorizedTarget(id, key, state);

    expect(adb.banner.state).toBe('device');
  });
});

test('reports the pending prompt', async () => {
  const { onAuthorizationPending } = await startHandshake('pixel');

  expect(onAuthorizationPending).toHaveBeenCalledTimes(1);
});

test('keeps waiting after a denial, which the device does not report', async () => {
  const { target, handshake } = await startHandshake('pixel');

  target.adbPrompt.answerPrompt('deny');

  expect(await isPendingAfter(ONE_HOUR_MS, handshake)).toBe(true);
});

test('shows the prompt again on a retry after an abort', async () => {
  const { bus, target, controller, handshake } = await startHandshake('pixel');
  target.adbPrompt.answerPrompt('deny');
  controller.abort();
  await expect(handshake).rejects.toMatchObject({ kind: 'aborted' });

  await isPendingAfter(0, connectAdb(await claimInterface(bus, 'pixel'), { key }));

  expect(target.adbPrompt.getShownCount()).toBe(2);
});

test('fails as disconnected when the device detaches during the prompt', async () => {
  const { bus, handshake } = await startHandshake('pixel');

  bus.detachTarget('pixel');

  await expect(handshake).rejects.toMatchObject({ kind: 'disconnected' });
});

describe.each([
  ['silent', 'timeout'],
  ['malformedPacket', 'timeout'],
  ['oversizedPacket', 'malformed'],
  ['detachBeforeReply', 'disconnected'],
] as const)('the fault %s before the prompt', (fault, expectedKind) => {
  test(`fails as ${expectedKind}`, async () => {
    const { handshake } = await startHandshake('pixel', { fault });

    await expect(settleWithin(HANDSHAKE_TIMEOUT_MS, handshake)).rejects.toMatchObject({
      kind: expectedKind,
    });
  });

  test('releases the interface', async () => {
    const { target } = await startHandshake('pixel', { fault });

    await jest.advanceTimersByTimeAsync(HANDSHAKE_TIMEOUT_MS);

    expect(target.isInterfaceClaimed()).toBe(false);
  });
});

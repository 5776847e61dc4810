import { adbGeneratePublicKey, rsaSign } from '@yume-chan/adb';
import { createPrivateKey, sign } from 'node:crypto';

import type { TargetId } from '../../../dev/usb/profiles/targetProfiles';
import { generateReferenceKey } from '../../support/referenceAdbClient';
import { readHeader, readPacket, requestToken, writePacket } from './rawAdbHost';
import { isPendingAfter, listViolatedRules, openTarget } from './usbTestSupport';

const privateKey = generateReferenceKey().buffer;
const publicKeyBytes = adbGeneratePublicKey(privateKey);
const publicKey = Buffer.from(publicKeyBytes).toString('base64');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function answerToken(
  id: TargetId,
  authorizedKey: string,
  signToken: (token: Buffer) => Uint8Array,
): Promise<string> {
  const { connection } = await openTarget(id, { authorizedKeys: [authorizedKey] });
  await writePacket(connection, 'AUTH', 2, 0, signToken(await requestToken(connection)));
  return (await readPacket(connection)).command;
}

test('a signature that hashes the token again gets another token', async () => {
  const key = createPrivateKey({ key: Buffer.from(privateKey), format: 'der', type: 'pkcs8' });

  expect(await answerToken('pixel', publicKey, (token) => sign('sha1', token, key))).toBe('AUTH');
});

test.each<[TargetId, string, number, string]>([
  ['android6', 'n0inv', 4, 'AUTH'],
  ['android6', 'rr', 264, 'AUTH'],
  ['pixel', 'n0inv', 4, 'CNXN'],
])('%s answers a key with a wrong %s (offset %i) with %s', async (id, _, offset, expected) => {
  const corruptKey = Buffer.from(publicKeyBytes)
    .fill(0, offset, offset + 4)
    .toString('base64');

  expect(await answerToken(id, corruptKey, (token) => rsaSign(privateKey, token))).toBe(expected);
});

test('a public key without a trailing NUL shows no prompt', async () => {
  const { target, connection } = await openTarget('pixel');
  await requestToken(connection);

  await writePacket(connection, 'AUTH', 3, 0, publicKey);

  expect(target.adbPrompt.getSubject()).toBeNull();
  expect(listViolatedRules(target)).toEqual(['missingTrailingNul']);
});

test('a denied prompt sends nothing', async () => {
  const { target, connection } = await openTarget('pixel');
  await requestToken(connection);
  await writePacket(connection, 'AUTH', 3, 0, `${publicKey}\0`);

  target.adbPrompt.answerPrompt('deny');

  expect(await isPendingAfter(readHeader(connection))).toBe(true);
});

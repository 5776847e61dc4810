import { findLockState, parseUnlockAbility, readLockState } from '@/protocols/fastboot/lockState';
import {
  type FastbootReply,
  isUnknownCommandReply,
  toShellResult,
} from '@/protocols/fastboot/reply';
import { parseVariableReply } from '@/protocols/fastboot/variables';

function createReply(
  status: FastbootReply['status'],
  message = '',
  infoLines: string[] = [],
): FastbootReply {
  return { status, message, infoLines, text: '', wasSent: true };
}

function createSender(replies: Record<string, FastbootReply>) {
  return jest.fn(
    async (command: string) => replies[command] ?? createReply('fail', 'unknown command'),
  );
}

describe('parseVariableReply', () => {
  test('takes the value from the OKAY text', () => {
    expect(parseVariableReply('product', createReply('okay', 'husky'))).toBe('husky');
  });

  test('prefers a matching INFO line over the OKAY text', () => {
    const reply = createReply('okay', 'Done', ['product: cedric']);

    expect(parseVariableReply('product', reply)).toBe('cedric');
  });

  test.each([createReply('fail', 'Variable not found'), createReply('okay')])(
    'returns null for an unknown variable answered with $status',
    (reply) => {
      expect(parseVariableReply('product', reply)).toBeNull();
    },
  );
});

describe('findLockState', () => {
  test.each([
    [{ unlocked: 'yes' }, 'unlocked'],
    [{ unlocked: 'No' }, 'locked'],
    [{ securestate: 'oem_locked' }, 'locked'],
    [{ securestate: 'flashing_unlocked' }, 'unlocked'],
    [{ unlocked: 'Not supported', securestate: 'locked' }, 'locked'],
    [{ securestate: 'engineering' }, 'unknown'],
    [{ secure: 'yes' }, 'unknown'],
  ])('reads %j as %s', (variables, expectedState) => {
    expect(findLockState(new Map(Object.entries(variables)))).toBe(expectedState);
  });
});

describe('readLockState', () => {
  test('sends one command when the bootloader has the unlocked variable', async () => {
    const sendCommand = createSender({ 'getvar:unlocked': createReply('okay', 'yes') });

    await readLockState(sendCommand);

    expect(sendCommand.mock.calls).toEqual([['getvar:unlocked']]);
  });

  test('falls back to securestate', async () => {
    const sendCommand = createSender({
      'getvar:unlocked': createReply('okay', 'Done', ['unlocked: not found']),
      'getvar:securestate': createReply('okay', 'Done', ['securestate: flashing_unlocked']),
    });

    expect(await readLockState(sendCommand)).toBe('unlocked');
  });

  test('falls back to oem device-info and ignores its critical lock', async () => {
    const infoLines = ['\tDevice critical unlocked: true', '\tDevice unlocked: false'];
    const sendCommand = createSender({ 'oem device-info': createReply('okay', '', infoLines) });

    expect(await readLockState(sendCommand)).toBe('locked');
  });

  test('is unknown when no source answers', async () => {
    expect(await readLockState(createSender({}))).toBe('unknown');
  });

  test('sends no further command after a timeout', async () => {
    const sendCommand = createSender({ 'getvar:unlocked': createReply('timeout') });

    await readLockState(sendCommand);

    expect(sendCommand).toHaveBeenCalledTimes(1);
  });
});

describe('parseUnlockAbility', () => {
  test.each([
    ['get_unlock_ability: 1', 'allowed'],
    ['get_unlock_ability: 0', 'notAllowed'],
    ['unlock_ability is true', 'allowed'],
    ['unlock_ability is false', 'notAllowed'],
    ['unlock_ability = 16777216', 'allowed'],
    ['feature disabled', 'unknown'],
  ])('reads %j as %s', (line, expectedAbility) => {
    expect(parseUnlockAbility(createReply('okay', '', [line]))).toBe(expectedAbility);
  });

  test('is unknown after a FAIL', () => {
    expect(parseUnlockAbility(createReply('fail', 'get_unlock_ability: 0'))).toBe('unknown');
  });
});

describe('isUnknownCommandReply', () => {
  test.each([
    ['unknown command', true],
    ['Unrecognized command flashing unlock', true],
    ['Flashing Unlock is not allowed', false],
    ['Prohibit unlock operation', false],
    ['Token Verify Failed', false],
  ])('for FAIL %j is %s', (message, expectedResult) => {
    expect(isUnknownCommandReply(createReply('fail', message))).toBe(expectedResult);
  });

  test('is false for an OKAY', () => {
    expect(isUnknownCommandReply(createReply('okay', 'unknown command'))).toBe(false);
  });
});

describe('toShellResult', () => {
  test.each([
    ['okay', { termination: 'exited', exitCode: 0, stdout: 'info\nmessage', stderr: '' }],
    ['fail', { termination: 'exited', exitCode: 1, stdout: 'info', stderr: 'message' }],
    ['timeout', { termination: 'timeout', exitCode: null, stdout: 'info', stderr: '' }],
  ] as const)('converts the status %s', (status, expectedResult) => {
    expect(toShellResult(createReply(status, 'message', ['info']))).toEqual(expectedResult);
  });
});

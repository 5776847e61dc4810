import { decodeText } from '../bytes';
import type { PromptSlot } from '../promptSlot';
import type { FunctionContext } from '../usbFunction';
import { COMMAND, type AdbPacket, type ReceivedPacket } from './adbPacket';
import {
  hasValidMontgomeryParameters,
  parsePublicKey,
  SIGNATURE_LENGTH,
  verifySignature,
} from './rsaVerification';

const AUTH_TYPE = { token: 1, signature: 2, publicKey: 3 } as const;
const TOKEN_LENGTH = 20;

export type AdbPromptAnswer = 'allowAlways' | 'allowOnce' | 'deny';
export type AdbPromptSlot = PromptSlot<{ keyName: string }, AdbPromptAnswer>;

interface AdbAuthenticatorOptions {
  context: FunctionContext;
  prompt: AdbPromptSlot;
  usesMontgomeryParameters: boolean;
  sendPacket(packet: AdbPacket): void;
  onAuthenticated(): void;
}

export interface AdbAuthenticator {
  sendToken(): void;
  receiveAuthPacket(packet: ReceivedPacket): void;
}

export function createAdbAuthenticator(options: AdbAuthenticatorOptions): AdbAuthenticator {
  const { context, prompt, usesMontgomeryParameters, sendPacket, onAuthenticated } = options;
  let token = new Uint8Array(TOKEN_LENGTH);

  function sendToken(): void {
    token = token.map(() => Math.floor(Math.random() * 256));
    sendPacket({ command: COMMAND.AUTH, arg0: AUTH_TYPE.token, arg1: 0, payload: token.slice() });
  }

  function isSignedBy(base64Key: string, signature: Uint8Array): boolean {
    const key = parsePublicKey(base64Key);
    if (!key || (usesMontgomeryParameters && !hasValidMontgomeryParameters(key))) return false;
    return verifySignature(key, token, signature);
  }

  function receiveSignature(signature: Uint8Array): void {
    if (signature.length !== SIGNATURE_LENGTH) {
      context.recordViolation('invalidSignatureLength', `signature has ${signature.length} bytes`);
      sendToken();
    } else if (context.getState().authorizedKeys.some((key) => isSignedBy(key, signature))) {
      prompt.dismissPrompt();
      onAuthenticated();
    } else {
      sendToken();
    }
  }

  function receivePublicKey(payload: Uint8Array): void {
    if (payload[payload.length - 1] !== 0) {
      context.recordViolation('missingTrailingNul', 'the public key is not a C string');
      return;
    }
    const [base64Key = '', ...nameParts] = decodeText(payload.subarray(0, -1)).split(' ');
    const key = parsePublicKey(base64Key);
    if (!key) {
      context.recordViolation('invalidPublicKey', 'the key is not the 524-byte structure');
      return;
    }
    if (usesMontgomeryParameters && !hasValidMontgomeryParameters(key)) {
      context.recordViolation('invalidPublicKey', 'n0inv or rr does not match the modulus');
    }
    prompt.showPrompt({ keyName: nameParts.join(' ') }, (answer) => {
      if (answer === 'deny') return;
      if (answer === 'allowAlways') {
        const authorizedKeys = new Set(context.getState().authorizedKeys).add(base64Key);
        context.updateState({ authorizedKeys: [...authorizedKeys] });
      }
      onAuthenticated();
    });
  }

  return {
    sendToken,
    receiveAuthPacket({ arg0, payload }) {
      if (arg0 === AUTH_TYPE.signature) receiveSignature(payload);
      else if (arg0 === AUTH_TYPE.publicKey) receivePublicKey(payload);
      else context.recordViolation('invalidHeader', `AUTH type ${arg0} is not a host's type`);
    },
  };
}

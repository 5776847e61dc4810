import { decodeText, encodeText } from '../bytes';
import type { AdbdProfile } from '../profiles/targetProfile';
import type { ProtocolRule } from '../protocolViolation';
import type { FunctionContext, UsbFunction } from '../usbFunction';
import { createAdbAuthenticator, type AdbPromptSlot } from './adbAuthenticator';
import {
  calculateChecksum,
  COMMAND,
  encodeHeader,
  VERSION_WITHOUT_CHECKSUM,
  type AdbPacket,
  type ReceivedPacket,
} from './adbPacket';
import { createAdbStream, type AdbStream, type ServiceStarter } from './adbStream';
import { createPacketReceiver } from './packetReceiver';

interface AdbDaemonOptions {
  context: FunctionContext;
  profile: AdbdProfile;
  prompt: AdbPromptSlot;
  banner: string;
  /** Returns null for a service that the device refuses. */
  findService(serviceName: string): ServiceStarter | null;
}

export function createAdbDaemon(options: AdbDaemonOptions): UsbFunction {
  const { context, profile, prompt } = options;
  const { recordViolation } = context;
  const streams = new Map<number, AdbStream>();
  let status: 'offline' | 'authenticating' | 'online' = 'offline';
  let { version, maxPayloadLength } = profile;
  let nextDeviceId = 101;

  function sendPacket(packet: AdbPacket, onRead?: () => void): void {
    context.sendTransfer(encodeHeader(packet, version, context.takePacketFault()), onRead);
    if (packet.payload) context.sendTransfer(packet.payload);
  }

  function endSession(): void {
    status = 'offline';
    streams.forEach((stream) => stream.dropStream());
  }

  /** adbd answers nothing more until the next CNXN. */
  function failSession(rule: ProtocolRule, detail: string): void {
    recordViolation(rule, detail);
    endSession();
  }

  const authenticator = createAdbAuthenticator({
    context,
    prompt,
    sendPacket,
    usesMontgomeryParameters: profile.usesMontgomeryParameters,
    onAuthenticated() {
      if (status !== 'authenticating') return;
      status = 'online';
      const payload = encodeText(options.banner);
      sendPacket({ command: COMMAND.CNXN, arg0: version, arg1: profile.maxPayloadLength, payload });
    },
  });

  function sendStalePackets(): void {
    // The first transfer is a payload whose header the earlier session has read.
    context.sendTransfer(encodeText('output of an earlier session\n'));
    sendPacket({ command: COMMAND.WRTE, arg0: 7, arg1: 1, payload: encodeText('stale\n') });
    sendPacket({ command: COMMAND.CLSE, arg0: 7, arg1: 1 });
  }

  function receiveConnect({ arg1, payload }: ReceivedPacket): void {
    if (payload[payload.length - 1] === 0) {
      recordViolation('unexpectedTrailingNul', 'the NUL becomes part of the last feature name');
    }
    endSession();
    status = 'authenticating';
    maxPayloadLength = Math.min(arg1, profile.maxPayloadLength);
    if (context.getState().hasStalePackets) sendStalePackets();
    authenticator.sendToken();
  }

  function findRequestedService({ arg0, arg1, payload }: ReceivedPacket): ServiceStarter | null {
    const isIdInUse = [...streams.values()].some((stream) => stream.hostId === arg0);
    if (arg0 === 0 || isIdInUse || arg1 !== 0) {
      recordViolation('invalidOpen', `arg0 ${arg0} must be an unused id, and arg1 ${arg1} be 0`);
      return null;
    }
    const hasTrailingNul = payload[payload.length - 1] === 0;
    if (!hasTrailingNul && version < VERSION_WITHOUT_CHECKSUM) {
      recordViolation('missingTrailingNul', `service ${decodeText(payload)} is not a C string`);
      return null;
    }
    return options.findService(decodeText(hasTrailingNul ? payload.subarray(0, -1) : payload));
  }

  function receiveOpen(packet: ReceivedPacket): void {
    const startService = findRequestedService(packet);
    if (!startService) {
      sendPacket({ command: COMMAND.CLSE, arg0: 0, arg1: packet.arg0 });
      return;
    }
    const deviceId = nextDeviceId;
    nextDeviceId += 1;
    const stream = createAdbStream({
      deviceId,
      hostId: packet.arg0,
      maxPayloadLength,
      chunkSizes: context.getState().outputChunkSizes,
      sendPacket,
      recordViolation,
      onDrop: () => streams.delete(deviceId),
    });
    streams.set(deviceId, stream);
    stream.openStream(startService);
  }

  function receiveStreamPacket({ command, arg0, arg1, payload }: ReceivedPacket): void {
    const stream = streams.get(arg1);
    if (stream?.hostId !== arg0) return;
    if (command === COMMAND.WRTE) stream.receiveWrite(payload);
    else if (command === COMMAND.OKAY) stream.receiveOkay();
    else {
      stream.dropStream();
      sendPacket({ command: COMMAND.CLSE, arg0: arg1, arg1: arg0 });
    }
  }

  function receivePacket(packet: ReceivedPacket): void {
    const { command, checksum, payload } = packet;
    if (command === COMMAND.CNXN) version = Math.min(packet.arg0, profile.version);
    if (version < VERSION_WITHOUT_CHECKSUM && checksum !== calculateChecksum(payload)) {
      failSession('invalidChecksum', `checksum ${checksum} is not the sum of the payload bytes`);
      return;
    }
    switch (command) {
      case COMMAND.CNXN:
        return receiveConnect(packet);
      case COMMAND.AUTH:
        if (status === 'authenticating') authenticator.receiveAuthPacket(packet);
        return;
      case COMMAND.OPEN:
        if (status === 'online') receiveOpen(packet);
        else recordViolation('unauthenticatedPacket', `OPEN arrived in status ${status}`);
        return;
      case COMMAND.WRTE:
      case COMMAND.OKAY:
      case COMMAND.CLSE:
        return receiveStreamPacket(packet);
      default:
        failSession('invalidHeader', `command ${command} is unknown`);
    }
  }

  return {
    ...createPacketReceiver({
      getMaxPayloadLength: () => maxPayloadLength,
      onPacket: receivePacket,
      onFramingError: failSession,
    }),
    stopFunction() {
      endSession();
      prompt.dismissPrompt();
    },
  };
}

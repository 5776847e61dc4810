import { Mutex } from 'async-mutex';

import type { UsbConnection } from '@/ports/usbTransport';

import { encodeText } from '../bytes';
import { createReadThrottle, waitForTimer } from '../eventLoop';
import { ProtocolError } from '../protocolError';
import { type ConnectionLifecycle, createUsbLink } from '../usbLink';
import { startWatchdog, type WaitOptions } from '../watchdog';
import { type Exchange, startExchange } from './exchange';
import type { FastbootReply } from './reply';
import { parseResponse } from './response';

/** The first command waits this long, while responses to an earlier session are discarded. */
export const STALE_RESPONSE_WINDOW_MS = 50;

/** A device that stays silent this long past the timeout of a command is disconnected. */
export const LATE_RESPONSE_TIMEOUT_MS = 5_000;

const MAX_RESPONSE_LENGTH = 256;

/** Old bootloaders accept 64 bytes of printable ASCII. */
const COMMAND_PATTERN = /^[ -~]{1,64}$/;

export interface FastbootConnection extends ConnectionLifecycle {
  /**
   * Sends `command` once every earlier command has its final response, and never after its own
   * timeout or abort. Rejects only with a `RangeError`, for a command that cannot be sent.
   */
  sendCommand(command: string, options: WaitOptions): Promise<FastbootReply>;
}

/** Takes ownership of `connection`. Fastboot has no handshake. */
export function connectFastboot(connection: UsbConnection): FastbootConnection {
  const link = createUsbLink(connection);
  const commandLock = new Mutex();
  let inFlight: { exchange: Exchange; finishCommand: () => void } | null = null;

  function finishInFlightCommand(): void {
    inFlight?.finishCommand();
    inFlight = null;
  }

  function handleTransfer(transfer: Uint8Array): void {
    if (!inFlight || transfer.length === 0) return;
    const response = parseResponse(transfer);
    if (inFlight.exchange.handleResponse(response)) finishInFlightCommand();
    if (response.type === 'DATA') {
      throw new ProtocolError('unsupported', `data phase of 0x${response.text} bytes requested`);
    }
  }

  /** A read is always pending, so a detach is noticed between commands too. */
  async function runReadLoop(): Promise<never> {
    const throttle = createReadThrottle();
    const readLength = Math.max(MAX_RESPONSE_LENGTH, connection.maxPacketSize);
    for (;;) {
      const transfer = await connection.readBulk(readLength);
      handleTransfer(transfer);
      if (throttle.recordTransfer(transfer.length)) await throttle.yieldTurn();
    }
  }

  /**
   * Responses carry no request id, so the lock is held until the final response even when the
   * caller has stopped waiting. Otherwise that response would answer the next command.
   */
  async function runExchange(
    command: string,
    exchange: Exchange,
    timeoutMs: number | null,
  ): Promise<void> {
    if (link.getCloseCause()) exchange.handleDisconnect();
    if (exchange.isSettled()) return;

    const silenceTimeoutMs = timeoutMs === null ? null : timeoutMs + LATE_RESPONSE_TIMEOUT_MS;
    const watchdog = startWatchdog({ timeoutMs: silenceTimeoutMs }, () => {
      const message = `no final response to ${command} within ${silenceTimeoutMs} ms`;
      link.closeWithError(new ProtocolError('timeout', message));
    });
    const finished = new Promise<void>((finishCommand) => {
      inFlight = { exchange, finishCommand };
    });
    exchange.markAsSent();
    // No zero-length packet follows: Qualcomm bootloaders would parse it as an empty command.
    await connection.writeBulk(encodeText(command)).catch(link.closeWithError);
    await finished;
    watchdog.stopWatchdog();
  }

  link.addCloseListener(() => {
    inFlight?.exchange.handleDisconnect();
    finishInFlightCommand();
  });
  runReadLoop().catch(link.closeWithError);
  void commandLock.runExclusive(() => waitForTimer(STALE_RESPONSE_WINDOW_MS));

  return {
    closed: link.closed,
    closeConnection: link.closeConnection,
    async sendCommand(command, options) {
      if (!COMMAND_PATTERN.test(command)) {
        throw new RangeError(`command ${JSON.stringify(command)} is not 1 to 64 ASCII characters`);
      }
      const exchange = startExchange(options);
      void commandLock.runExclusive(() => runExchange(command, exchange, options.timeoutMs));
      return exchange.reply;
    },
  };
}

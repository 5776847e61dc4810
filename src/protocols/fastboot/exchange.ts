import { MAX_CAPTURED_OUTPUT_BYTES } from '@/domain/commands/shellResult';

import { startWatchdog, type WaitOptions } from '../watchdog';
import type { FastbootReply } from './reply';
import type { FastbootResponse } from './response';

const FINAL_STATUSES = { OKAY: 'okay', FAIL: 'fail', DATA: 'data' } as const;

/** The caller's side of one command, which can settle before the device has answered. */
export interface Exchange {
  readonly reply: Promise<FastbootReply>;
  isSettled(): boolean;
  markAsSent(): void;
  /** Returns true when `response` is the final one of the command. */
  handleResponse(response: FastbootResponse): boolean;
  handleDisconnect(): void;
}

export function startExchange(options: WaitOptions): Exchange {
  const infoLines: string[] = [];
  let text = '';
  let capturedLength = 0;
  let isSettled = false;
  let wasSent = false;
  let resolveReply: (reply: FastbootReply) => void;
  const reply = new Promise<FastbootReply>((resolve) => {
    resolveReply = resolve;
  });
  const watchdog = startWatchdog(options, settleExchange);

  function settleExchange(status: FastbootReply['status'], message = ''): void {
    isSettled = true;
    watchdog.stopWatchdog();
    resolveReply({ status, message, infoLines, text, wasSent });
  }

  function captureOutput(response: FastbootResponse): void {
    capturedLength += response.type.length + response.text.length;
    if (isSettled || capturedLength > MAX_CAPTURED_OUTPUT_BYTES) return;
    if (response.type === 'INFO') infoLines.push(response.text);
    else text += response.text;
  }

  if (options.signal?.aborted) settleExchange('aborted');

  return {
    reply,
    isSettled: () => isSettled,
    markAsSent() {
      wasSent = true;
    },
    handleResponse(response) {
      if (response.type === 'INFO' || response.type === 'TEXT') {
        captureOutput(response);
        return false;
      }
      settleExchange(FINAL_STATUSES[response.type], response.text);
      return true;
    },
    handleDisconnect: () => settleExchange('disconnected'),
  };
}

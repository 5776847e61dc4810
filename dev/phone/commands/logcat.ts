import { createSuccess, joinLines, splitFlags, type Command } from './command';

const LOG_INTERVAL_MS = 200;

const LOG_MESSAGES = [
  ' 1412  1530 I ActivityManager: Start proc 8214:com.example.weather/u0a211 for broadcast',
  ' 1412  1688 D ConnectivityService: NetReassign [no changes]',
  '  861   861 I healthd : battery l=82 v=4156 t=28.1 h=2 st=2 chg=u',
  ' 2104  2104 D KeyguardUpdateMonitor: handleBatteryUpdate',
  ' 8214  8240 W JobService: Job exceeded its quota and is deferred',
  ' 1412  1477 I WifiService: acquireWifiLock uid=10211 lockMode=3',
  ' 8214  8251 E SyncWorker: Unable to resolve host "sync.example.com"',
];

function formatEntry(message: string): string {
  return `${new Date().toISOString().slice(5, 23).replace('T', ' ')} ${message}`;
}

/** Endless, unless `-d` or `-t` dumps the buffer or `-c` clears it. */
export const runLogcat: Command = async (commandArguments, { stdout, waitForDelay }) => {
  const { flags } = splitFlags(commandArguments);
  if (flags.includes('c')) return createSuccess();
  await stdout(joinLines(['--------- beginning of main', ...LOG_MESSAGES.map(formatEntry)]));
  if (/[dt]/.test(flags)) return createSuccess();
  for (;;) {
    for (const message of LOG_MESSAGES) {
      await waitForDelay(LOG_INTERVAL_MS);
      await stdout(`${formatEntry(message)}\n`);
    }
  }
};

const IMEI_LINE_PATTERN = /^.*(imei|meid).*$/gim;
const IMEI_PATTERN = /[0-9a-f]{10,}(?=[0-9a-f]{4})/gi;

/** Keeps the last four digits of each IMEI or MEID on a line that names one. */
export function maskImeis(output: string): string {
  if (!/imei|meid/i.test(output)) return output;
  return output.replace(IMEI_LINE_PATTERN, (line) =>
    line.replace(IMEI_PATTERN, (digits) => '*'.repeat(digits.length)),
  );
}

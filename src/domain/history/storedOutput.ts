export const MAX_STORED_OUTPUT_BYTES = 16 * 1024;
export const TRUNCATION_MARKER = '\n[output truncated]';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Limits `output` to `MAX_STORED_OUTPUT_BYTES` of UTF-8, including the marker. */
export function truncateOutput(output: string): string {
  if (output.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_STORED_OUTPUT_BYTES) return output;
  const bytes = new TextEncoder().encode(output.slice(0, MAX_STORED_OUTPUT_BYTES + 1));
  if (bytes.length <= MAX_STORED_OUTPUT_BYTES) return output;
  const retainedBytes = bytes.subarray(0, MAX_STORED_OUTPUT_BYTES - TRUNCATION_MARKER.length);
  // In stream mode the decoder withholds a character that the limit splits.
  return new TextDecoder().decode(retainedBytes, { stream: true }) + TRUNCATION_MARKER;
}

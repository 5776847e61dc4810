import { z } from 'zod';

import type { ValidationCode } from '@/domain/validation';

const MAX_HOSTNAME_LENGTH = 253;
const LABEL_PATTERN = /^[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?$/;
const IPV4_PATTERN = /^\d+(\.\d+){3}(:\d+)?$/;
const IPV6_PATTERN = /^\[?[0-9a-f]*:[0-9a-f]*:[0-9a-f:.]*(\](:\d+)?)?$/;

function findHostnameError(hostname: string): ValidationCode | null {
  if (hostname === '') return 'hostnameRequired';
  if (hostname.includes('/')) return 'hostnameIsUrl';
  if (IPV4_PATTERN.test(hostname) || IPV6_PATTERN.test(hostname)) return 'hostnameIsIpAddress';
  if (hostname.length > MAX_HOSTNAME_LENGTH) return 'hostnameTooLong';
  const labels = hostname.split('.');
  if (!labels.every((label) => LABEL_PATTERN.test(label))) return 'hostnameInvalid';
  if (labels.length === 1) return 'hostnameNeedsDot';
  // A top-level domain is never all digits (RFC 3696, section 2).
  return /\.\d+$/.test(hostname) ? 'hostnameInvalid' : null;
}

/** The output is trimmed, lower-case and without the final dot of a fully qualified name. */
export const hostnameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((hostname) => hostname.replace(/([^.])\.$/, '$1'))
  .superRefine((hostname, context) => {
    const message = findHostnameError(hostname);
    if (message) context.addIssue({ code: 'custom', message });
  });

import { z } from 'zod';

/** Schemas carry these codes as their messages, and a form field translates them. */
export type ValidationCode =
  | 'densityRange'
  | 'dimensionRange'
  | 'historyLimitRange'
  | 'hostnameDuplicate'
  | 'hostnameInvalid'
  | 'hostnameIsIpAddress'
  | 'hostnameIsUrl'
  | 'hostnameNeedsDot'
  | 'hostnameRequired'
  | 'hostnameTooLong'
  | 'nameRequired'
  | 'nameTooLong'
  | 'presetDuplicate';

export interface IntegerRange {
  min: number;
  max: number;
}

const MAX_NAME_LENGTH = 40;

export const optionalNameSchema = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, 'nameTooLong' satisfies ValidationCode);

export const requiredNameSchema = optionalNameSchema.min(
  1,
  'nameRequired' satisfies ValidationCode,
);

/** Reads decimal digits from a text field. */
export function createIntegerFieldSchema(
  { min, max }: IntegerRange,
  code: ValidationCode,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, code)
    .transform(Number)
    .pipe(z.number(code).min(min, code).max(max, code));
}

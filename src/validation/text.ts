import { z } from 'zod';

import { translate } from '@/lang';

const CONTROL_CHARACTER_PATTERN = /[\p{Cc}\p{Zl}\p{Zp}]/u;

export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Counts Unicode code points after normalisation, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** A required single-line text of at most `maxLength` characters. The output is normalised. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .min(1, translate('common.validation.required'))
    .refine(
      (text) => countCharacters(text) <= maxLength,
      translate('common.validation.tooLong', { maxLength }),
    )
    .refine(
      (text) => !CONTROL_CHARACTER_PATTERN.test(text),
      translate('common.validation.controlCharacters'),
    );
}

const SEPARATOR_PATTERN = /[\s\-\u2010-\u2015]/g;

/** Accepts a serial or a code in lower case, in full-width characters, or with spaces or dashes. */
export function normalizeCode(code: string): string {
  return code.normalize('NFKC').replace(SEPARATOR_PATTERN, '').toUpperCase();
}

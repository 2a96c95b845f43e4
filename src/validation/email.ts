import { z } from 'zod';

import { translate } from '@/lang';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: translate('common.validation.email') }));

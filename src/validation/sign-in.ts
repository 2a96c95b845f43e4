import { z } from 'zod';

import { translate } from '@/lang';

import { normalizeCode } from './code';
import { emailSchema } from './email';

export const emailFormSchema = z.object({ email: emailSchema });

export const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .regex(/^\d{6}$/, translate('auth.code.invalid')),
});

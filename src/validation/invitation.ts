import { z } from 'zod';

import { emailSchema } from './email';

/** The roles that a person can hold before their first sign-in. */
export const INVITATION_ROLES = ['operator', 'viewer'] as const;

export const invitationSchema = z.object({ email: emailSchema, role: z.enum(INVITATION_ROLES) });

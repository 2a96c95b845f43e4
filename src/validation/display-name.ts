import { z } from 'zod';

import { createTextSchema } from './text';

export const DISPLAY_NAME_MAX_LENGTH = 40;

export const displayNameFormSchema = z.object({
  displayName: createTextSchema(DISPLAY_NAME_MAX_LENGTH),
});

import { z } from 'zod';

import apiSchemas from '@/api/generated/schemas.json';

import { createTextSchema } from './text';

export const DISPLAY_NAME_MAX_LENGTH = apiSchemas.UserUpdate.properties.displayName.maxLength;

export const displayNameFormSchema = z.object({
  displayName: createTextSchema(DISPLAY_NAME_MAX_LENGTH),
});

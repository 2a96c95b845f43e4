import { z } from 'zod';

import apiSchemas from '@/api/generated/schemas.json';
import { translate } from '@/lang';

import { normalizeCode } from './code';
import { createTextSchema } from './text';

const { serial, claimCode, name } = apiSchemas.DeviceClaim.properties;

export const DEVICE_NAME_MAX_LENGTH = name.maxLength;

function createCodeSchema(pattern: string, message: string): z.ZodString {
  return z.string().overwrite(normalizeCode).regex(new RegExp(pattern), message);
}

export const deviceClaimSchema = z.object({
  serial: createCodeSchema(serial.pattern, translate('setup.add.serialInvalid')),
  claimCode: createCodeSchema(claimCode.pattern, translate('setup.add.claimCodeInvalid')),
  name: createTextSchema(DEVICE_NAME_MAX_LENGTH),
});

import { z } from 'zod';

import apiSchemas from '@/api/generated/schemas.json';
import { translate } from '@/lang';

const { ssid, password } = apiSchemas.NetConfigRequest.properties;

// Both are limits of IEEE 802.11.
const WIFI_SSID_MAX_BYTES = 32;
const WIFI_PASSWORD_MIN_LENGTH = 8;

function createLengthSchema(minLength: number, maxLength: number, message?: string): z.ZodString {
  return z.string().refine(
    (text) => {
      const codePointCount = Array.from(text).length;
      return codePointCount >= minLength && codePointCount <= maxLength;
    },
    message ?? translate('common.validation.tooLong', { maxLength }),
  );
}

/** Neither value is trimmed or normalised, because the access point compares bytes. */
export const netConfigSchema = z.discriminatedUnion('netType', [
  z.object({
    netType: z.literal('wifi'),
    ssid: z
      .string()
      .min(1, translate('common.validation.required'))
      .refine(
        (text) => new TextEncoder().encode(text).length <= WIFI_SSID_MAX_BYTES,
        translate('setup.wireless.ssidTooLong'),
      ),
    password: createLengthSchema(
      WIFI_PASSWORD_MIN_LENGTH,
      password.maxLength,
      translate('setup.wireless.passwordInvalid'),
    ),
  }),
  z.object({
    netType: z.literal('modem'),
    ssid: createLengthSchema(0, ssid.maxLength).min(1, translate('common.validation.required')),
    password: createLengthSchema(0, password.maxLength),
  }),
]);

export type NetConfigValues = z.infer<typeof netConfigSchema>;

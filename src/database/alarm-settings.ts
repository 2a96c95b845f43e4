import { z } from 'zod';

import type { Database } from './database';
import { readSetting } from './local-settings';

export const SOUND_SETTING = 'soundOn';
export const PERMISSION_SHEET_SETTING = 'permissionSheetAnswered';
export const PUSH_TOKEN_SETTING = 'pushToken';

export interface LocalAlarmSettings {
  isSoundOn: boolean;
  isPermissionSheetAnswered: boolean;
}

export async function readAlarmSettings(database: Database): Promise<LocalAlarmSettings> {
  const [isSoundOn = true, isPermissionSheetAnswered = false] = await Promise.all([
    readSetting(database, SOUND_SETTING, z.boolean()),
    readSetting(database, PERMISSION_SHEET_SETTING, z.boolean()),
  ]);
  return { isSoundOn, isPermissionSheetAnswered };
}

import type { AlarmAudio } from './alarm-audio';
import type { BackgroundTask } from './background-task';
import type { NotificationCenter } from './notification-center';
import type { PushGateway } from './push-gateway';
import type { SystemSettings } from './system-settings';

export interface AlarmAdapters {
  pushGateway: PushGateway;
  notificationCenter: NotificationCenter;
  alarmAudio: AlarmAudio;
  systemSettings: SystemSettings;
  backgroundTask: BackgroundTask;
}

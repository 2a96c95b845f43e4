import account from './account.json';
import alarms from './alarms.json';
import auth from './auth.json';
import channels from './channels.json';
import common from './common.json';
import connection from './connection.json';
import dashboard from './dashboard.json';
import devices from './devices.json';
import history from './history.json';
import members from './members.json';
import pairing from './pairing.json';
import settings from './settings.json';
import setup from './setup.json';
import time from './time.json';

export const en = {
  account,
  alarms,
  auth,
  channels,
  common,
  connection,
  dashboard,
  devices,
  history,
  members,
  pairing,
  settings,
  setup,
  time,
};

import account from './account.json';
import activity from './activity.json';
import addDevice from './add-device.json';
import auth from './auth.json';
import automations from './automations.json';
import common from './common.json';
import devices from './devices.json';
import home from './home.json';
import hubSetup from './hub-setup.json';
import links from './links.json';
import members from './members.json';
import notifications from './notifications.json';
import power from './power.json';
import rooms from './rooms.json';
import scenes from './scenes.json';
import settings from './settings.json';
import shell from './shell.json';

export const en = {
  account,
  activity,
  addDevice,
  auth,
  automations,
  common,
  devices,
  home,
  hubSetup,
  links,
  members,
  notifications,
  power,
  rooms,
  scenes,
  settings,
  shell,
};

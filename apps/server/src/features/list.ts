import type { Context } from '../context';
import type { Api } from '../http/api';
import { addAccounts } from './accounts/routes';
import { addAlerts } from './alerts/routes';
import { addAppLinks } from './app-links/routes';
import { addAutomations } from './automations/routes';
import { addCommands } from './commands/routes';
import { addDevices } from './devices/routes';
import { addEnergy } from './energy/routes';
import { addEvents } from './events/routes';
import { addHealth } from './health/routes';
import { addHomes } from './homes/routes';
import { addHubs } from './hubs/routes';
import { addLinks } from './links/routes';
import { addMembers } from './members/routes';
import { addRooms } from './rooms/routes';
import { addScenes } from './scenes/routes';

/** Each adds its routes, jobs and observers. */
export const FEATURES: ((api: Api, ctx: Context) => void)[] = [
  addAccounts,
  // Its observer fills `change.alerted`, so it must precede the observers that read it.
  addAlerts,
  addAppLinks,
  addAutomations,
  addCommands,
  addDevices,
  addEnergy,
  addEvents,
  addHealth,
  addHomes,
  addHubs,
  addLinks,
  addMembers,
  addRooms,
  addScenes,
];

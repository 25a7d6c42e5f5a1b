import type { Context } from '../context';
import type { Api } from '../http/api';
import { addAccounts } from './accounts/routes';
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

import type { ConsoleRoutes } from './context';
import { deviceRoutes } from './devices';
import { hubRoutes } from './hubs';
import { reportRoutes } from './reports';
import { surroundingsRoutes } from './surroundings';
import { vendorRoutes } from './vendors';

export const CONSOLE_ROUTES: ConsoleRoutes[] = [
  hubRoutes,
  deviceRoutes,
  reportRoutes,
  surroundingsRoutes,
  vendorRoutes,
];

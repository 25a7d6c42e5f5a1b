// What the console's API answers.
import type { HubCommand } from '@porchlight/contract/hub-socket';
import type { Network, TrueState } from '../house/device';
import type { Kind, Model } from '../house/models';
import type { Faults } from '../hubs/virtual-hub';
import type { Login } from '../people';

export type Welcome = { appUrl: string | null; logins: (Login & { role: string })[] };

/** One endpoint of a simulated device. */
export type DeviceView = {
  ieee: string;
  endpoint: number;
  type: Model['type'];
  kind: Kind;
  /** Its name in the app, once it is in a home. */
  name: string | null;
  network: Network;
  powered: boolean;
  blinks: number;
  loadWatts: number;
  state: TrueState;
};

export type HubSummary = { hubId: string; homeName: string | null; connected: boolean };

export type HubView = HubSummary & {
  /** The home's time zone, or UTC while the hub is unclaimed. */
  timeZone: string;
  faults: Faults;
  devices: DeviceView[];
  commands: HubCommand[];
};

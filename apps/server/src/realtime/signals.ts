import type { AppMessage } from '@porchlight/contract/app-socket';
import type { HubCommand } from '@porchlight/contract/hub-socket';

/** What one server process tells them all, itself included. */
export type Signals = {
  /** For a home's open apps, in order. `alerted` lists, by event id, the users whose copy is an alert. */
  news: { homeId: string; messages: AppMessage[]; alerted?: Record<string, string[]> };
  /** For one user's open apps, whichever home they show. */
  personal: { userId: string; message: AppMessage };
  /** The user now belongs to this home. */
  admitted: { userId: string; homeId: string };
  /** These sockets hear nothing more until they have passed the guard again. */
  accessEnded: { sessionId: string } | { userId: string; homeId?: string } | { homeId: string };
  command: { hubId: string; command: HubCommand };
  /** Its configuration, pairing or release has changed. */
  hubChanged: { hubId: string };
  hubConnected: { hubId: string; connectionId: string };
  /** A service has been linked to this home. */
  linked: { homeId: string };
  /** Raised in a process that has lost signals from another. */
  missed: null;
};

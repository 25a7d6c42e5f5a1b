// What the three stand-ins have in common.

/** One message from the server. `request` is the vendor's message that it responds to, if any. */
export type VendorMessage = { name: string; request?: unknown; body: unknown };

/** One user of the vendor who has completed account linking. */
export type VendorAccount = {
  id: string;
  accessToken: string;
  refreshToken: string;
  /** The server's id for this user: Google's `agentUserId`, or IFTTT's user id. */
  serverUserId?: string;
  /** As of the latest discovery. */
  devices: VendorDevice[];
  /** Oldest first. */
  messages: VendorMessage[];
};

export type VendorAction = 'on' | 'off' | 'brightness' | 'scene';
export type VendorDevice = { id: string; name: string; actions: VendorAction[] };
export type VendorCommand = { id: string; action: VendorAction; brightness?: number };

export type Vendor = {
  /** The page that starts account linking. */
  linkUrl: string;
  /** Oldest first. */
  accounts: VendorAccount[];
  refreshAccessToken: (account: VendorAccount) => Promise<void>;
  /** Asks the server, and updates `account.devices`. */
  discoverDevices: (account: VendorAccount) => Promise<VendorDevice[]>;
  /** Rejects with the protocol's error code or message. */
  sendCommand: (account: VendorAccount, command: VendorCommand) => Promise<void>;
  /** Unlinks as a user would in the vendor's own app. */
  unlinkAccount: (account: VendorAccount) => Promise<void>;
};

/** What the console shows of one vendor. */
export type VendorView = { linkUrl: string; accounts: Pick<VendorAccount, 'id' | 'devices' | 'messages'>[] };

const MAX_MESSAGE_COUNT = 1000;

export function recordMessage(account: VendorAccount, message: VendorMessage): void {
  if (account.messages.push(message) > MAX_MESSAGE_COUNT)
    account.messages.shift();
}

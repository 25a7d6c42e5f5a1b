export type TokenStore = {
  read: () => Promise<string | null>;
  write: (token: string) => Promise<void>;
  clear: () => Promise<void>;
};

type PushNotification = { title: string; body: string };

export type PushService = {
  /** Called once someone has signed in. Answers the token under which the server knows this phone. */
  register: () => Promise<string>;
  /** Answers a function that stops the calls. */
  onNotification: (handler: (notification: PushNotification) => void) => () => void;
};

/** What an entry point hands to the app. */
export type Services = {
  serverUrl: string;
  tokenStore: TokenStore;
  push?: PushService;
};

let provided: Services | undefined;

export function provideServices(services: Services): void {
  provided = services;
}

export function getServices(): Services {
  if (!provided)
    throw new Error('createApp has not been called');
  return provided;
}

import type { Service } from '@porchlight/contract/links';
import type { Settings } from '../../settings';
import type { ServiceAccountKey } from './settings';

/** What account linking needs to know about a vendor. Its OAuth `client_id` is the service's name. */
type ClientConfig = { clientSecret: string; redirectUris: string[]; linkUrl: string };

export type AlexaConfig = ClientConfig & {
  eventsClientId: string;
  eventsClientSecret: string;
  tokenUrl: string;
  /** By the AWS region of the Lambda function that received the user's AcceptGrant. */
  gatewayUrls: Map<string, string>;
};
export type GoogleConfig = ClientConfig & { serviceAccountKey: ServiceAccountKey; homeGraphUrl: string };
export type IftttConfig = ClientConfig & { serviceKey: string; realtimeUrl: string; testEmail?: string };

const ALEXA_REDIRECT_HOSTS = ['pitangui.amazon.com', 'layla.amazon.com', 'alexa.amazon.co.jp'];
const GOOGLE_REDIRECT_HOSTS = ['oauth-redirect.googleusercontent.com', 'oauth-redirect-sandbox.googleusercontent.com'];

function readAlexaConfig(settings: Settings): AlexaConfig | null {
  const { ALEXA_CLIENT_SECRET, ALEXA_LINK_URL, ALEXA_EVENTS_CLIENT_ID, ALEXA_EVENTS_CLIENT_SECRET } = settings;
  if (!ALEXA_CLIENT_SECRET || !ALEXA_LINK_URL || !ALEXA_EVENTS_CLIENT_ID || !ALEXA_EVENTS_CLIENT_SECRET)
    return null;
  return {
    clientSecret: ALEXA_CLIENT_SECRET,
    redirectUris: settings.ALEXA_REDIRECT_URI
      ? [settings.ALEXA_REDIRECT_URI]
      : ALEXA_REDIRECT_HOSTS.map(host => `https://${host}/api/skill/link/${settings.ALEXA_VENDOR_ID}`),
    linkUrl: ALEXA_LINK_URL,
    eventsClientId: ALEXA_EVENTS_CLIENT_ID,
    eventsClientSecret: ALEXA_EVENTS_CLIENT_SECRET,
    tokenUrl: settings.ALEXA_TOKEN_URL,
    gatewayUrls: new Map([
      ['us-east-1', settings.ALEXA_GATEWAY_URL_NA],
      ['eu-west-1', settings.ALEXA_GATEWAY_URL_EU],
      ['us-west-2', settings.ALEXA_GATEWAY_URL_FE],
    ]),
  };
}

function readGoogleConfig(settings: Settings): GoogleConfig | null {
  if (!settings.GOOGLE_HOME_CLIENT_SECRET || !settings.GOOGLE_HOME_SERVICE_ACCOUNT_KEY)
    return null;
  const projectId = settings.GOOGLE_HOME_PROJECT_ID;
  const deepLink = encodeURIComponent(`setup/ha_linking?agent_id=${projectId}`);
  return {
    clientSecret: settings.GOOGLE_HOME_CLIENT_SECRET,
    redirectUris: settings.GOOGLE_HOME_REDIRECT_URI
      ? [settings.GOOGLE_HOME_REDIRECT_URI]
      : GOOGLE_REDIRECT_HOSTS.map(host => `https://${host}/r/${projectId}`),
    linkUrl: settings.GOOGLE_HOME_LINK_URL ?? `https://madeby.google.com/home-app/?deeplink=${deepLink}`,
    serviceAccountKey: settings.GOOGLE_HOME_SERVICE_ACCOUNT_KEY,
    homeGraphUrl: settings.GOOGLE_HOME_GRAPH_URL,
  };
}

function readIftttConfig(settings: Settings): IftttConfig | null {
  if (!settings.IFTTT_CLIENT_SECRET || !settings.IFTTT_SERVICE_KEY)
    return null;
  return {
    clientSecret: settings.IFTTT_CLIENT_SECRET,
    redirectUris: [settings.IFTTT_REDIRECT_URI ?? `https://ifttt.com/channels/${settings.IFTTT_SERVICE_ID}/authorize`],
    linkUrl: settings.IFTTT_LINK_URL ?? `https://ifttt.com/${settings.IFTTT_SERVICE_ID}`,
    serviceKey: settings.IFTTT_SERVICE_KEY,
    realtimeUrl: settings.IFTTT_REALTIME_URL,
    testEmail: settings.IFTTT_TEST_EMAIL,
  };
}

/** A service that the operator has not configured is null. */
export function readServiceConfigs(settings: Settings) {
  return {
    alexa: readAlexaConfig(settings),
    google: readGoogleConfig(settings),
    ifttt: readIftttConfig(settings),
  } satisfies Record<Service, ClientConfig | null>;
}
export type ServiceConfigs = ReturnType<typeof readServiceConfigs>;

import type { Settings } from '../../settings';

/** Landing page titles, by the app's deep link path. */
export const APP_LINK_TITLES = {
  'activity': 'See what happened',
  'invitation': 'Join your household',
  'reset-password': 'Choose a new password',
};

export type AppLinkPath = keyof typeof APP_LINK_TITLES;

function formatQuery(code?: string): string {
  return code
    ? `?${new URLSearchParams({ code })}`
    : '';
}

/** The URL to put in mail. Mail clients remove links with a custom scheme, so it points to a landing page on this server. */
export function buildAppLink(settings: Settings, path: AppLinkPath, code?: string): string {
  return `${settings.PUBLIC_URL}/open/${path}${formatQuery(code)}`;
}

export function buildDeepLink(settings: Settings, path: AppLinkPath, code?: string): string {
  return `${settings.APP_URL}${path}${formatQuery(code)}`;
}

import type { BrowserContext } from '@playwright/test';

// Chromium's own remarks on a machine with no graphics card.
const SOFTWARE_GRAPHICS = /GL Driver Message|software WebGL/;

export type Guard = {
  /** For a test that provokes a complaint, such as Chromium's `status of 409` or `net::ERR_…` for a failed request. */
  allow: (pattern: RegExp) => void;
  /** For a stand-in that the test has started. */
  allowHost: (url: string) => void;
  watch: (context: BrowserContext) => void;
  problems: () => string[];
};

/** Notes every error or warning in the browser's console, and every request to a host that is not ours. */
export function createGuard(ownUrls: string[]): Guard {
  const hosts = new Set(ownUrls.map(url => new URL(url).host));
  const allowed = [SOFTWARE_GRAPHICS];
  const complaints: string[] = [];
  const requests = new Set<string>();

  return {
    allow: pattern => void allowed.push(pattern),
    allowHost: url => void hosts.add(new URL(url).host),
    watch(context) {
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()))
          complaints.push(`console ${message.type()}: ${message.text()} (${message.location().url})`);
      });
      context.on('weberror', failure => complaints.push(`uncaught: ${failure.error().stack || failure.error().message}`));
      context.on('request', request => requests.add(request.url()));
      context.on('page', page => page.on('websocket', socket => requests.add(socket.url())));
    },
    problems: () => [
      ...complaints.filter(complaint => !allowed.some(pattern => pattern.test(complaint))),
      ...[...requests].filter(url => /^(?:http|ws)/.test(url) && !hosts.has(new URL(url).host)).map(url => `contacted another host: ${url}`),
    ],
  };
}

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import type { AppLinkPath } from './app-link';
import { codeInput, formatCode } from '@porchlight/contract/codes';
import { html } from '../../html/html';
import { sendPage } from '../../html/page';
import { APP_LINK_TITLES, buildDeepLink } from './app-link';

/** The landing pages never look a code up, so a mail scanner that follows the link does not consume it. */
export function addAppLinks({ http }: Api, { settings }: Context): void {
  for (const path of Object.keys(APP_LINK_TITLES) as AppLinkPath[]) {
    http.get<{ Querystring: { code?: unknown } }>(`/open/${path}`, {
      schema: { hide: true },
    }, (request, reply) => {
      const parsed = codeInput.safeParse(request.query.code);
      const code = parsed.success
        ? formatCode(parsed.data)
        : undefined;
      return sendPage(reply, {
        title: APP_LINK_TITLES[path],
        content: html`
          <p>Carry on in the Porchlight app on your phone or tablet.</p>
          <a class="button" href="${buildDeepLink(settings, path, code)}">Open Porchlight</a>
          ${code && html`<p class="muted">Is the app on another device? Type this code into it:</p><p class="code">${code}</p>`}`,
      });
    });
  }
}

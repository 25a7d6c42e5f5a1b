import type { Service } from '@porchlight/contract/links';
import type { FastifyReply } from 'fastify';
import type { Html } from '../../../html/html';
import type { OwnedHome } from '../owned-homes';
import type { AuthorizationRequest } from './authorization-request';
import { html } from '../../../html/html';
import { sendPage } from '../../../html/page';
import { buildCancelUrl } from './authorization-request';

/** Without `field`, the error is about the whole form. */
type FormError = { message: string; field?: string };

const VOICE_PERMISSIONS = ['see your scenes, your devices and their state', 'switch and adjust lights, switch outlets and activate scenes'];

// Google requires the page to name Google, not Google Assistant or Google Home.
const CONSENT: Record<Service, { vendorName: string; permissions: string[] }> = {
  alexa: { vendorName: 'Alexa', permissions: VOICE_PERMISSIONS },
  google: {
    vendorName: 'Google',
    permissions: [...VOICE_PERMISSIONS, 'see which room each device is in'],
  },
  ifttt: {
    vendorName: 'IFTTT',
    permissions: ['see the names of your home, rooms, devices and scenes', 'see sensor activity and your alerts', 'switch lights and outlets, activate scenes and set Home or Away'],
  },
};

function renderError(id: string, message: string): Html {
  return html`<p class="error" id="${id}" role="alert">${message}</p>`;
}

function renderField({ name, label, attributes }: { name: string; label: string; attributes: Html }, error?: FormError): Html {
  const message = error?.field === name && error.message;
  return html`
    <label>${label}<input name="${name}" required ${attributes} ${message && html`aria-invalid="true" aria-describedby="${name}-error"`}></label>
    ${message && renderError(`${name}-error`, message)}`;
}

/** The form has no `action`, so it posts to the same URL and the authorization request stays in the query. */
function sendConsentPage(reply: FastifyReply, request: AuthorizationRequest, { introduction, fields }: { introduction?: Html; fields: Html }): FastifyReply {
  return sendPage(reply, {
    title: `Link to ${CONSENT[request.client_id].vendorName}`,
    allowsExternalRedirect: true,
    content: html`
      ${introduction}
      <form method="post" novalidate>
        ${fields}
        <button>Agree and link</button>
        <a class="button secondary" href="${buildCancelUrl(request)}">Cancel</a>
      </form>
      <p class="muted">In the Porchlight app you can unlink at any time, or reset a forgotten password.</p>`,
  });
}

export function sendSignInPage(reply: FastifyReply, request: AuthorizationRequest, { email, error }: { email?: string; error?: FormError } = {}): FastifyReply {
  const { vendorName, permissions } = CONSENT[request.client_id];
  return sendConsentPage(reply, request, {
    introduction: html`
      <p>By signing in, you authorise ${vendorName} to control your devices. It can:</p>
      <ul class="muted">${permissions.map(permission => html`<li>${permission}</li>`)}</ul>`,
    fields: html`
      ${error && !error.field && renderError('form-error', error.message)}
      ${renderField({ name: 'email', label: 'E-mail address', attributes: html`type="email" autocomplete="username" autocapitalize="none" value="${email}"` }, error)}
      ${renderField({ name: 'password', label: 'Porchlight password', attributes: html`type="password" autocomplete="current-password"` }, error)}`,
  });
}

export function sendHomeSelectionPage(reply: FastifyReply, request: AuthorizationRequest, { homes, ticket }: { homes: OwnedHome[]; ticket: string }): FastifyReply {
  return sendConsentPage(reply, request, {
    fields: html`
      <input type="hidden" name="ticket" value="${ticket}">
      <fieldset>
        <legend>Which home do you want to link?</legend>
        ${homes.map((home, index) => html`<label class="choice"><input type="radio" name="homeId" value="${home.id}" ${index === 0 && 'checked'}>${home.name}</label>`)}
      </fieldset>`,
  });
}

export function sendFailurePage(reply: FastifyReply, { message, appUrl }: { message: string; appUrl: string }): FastifyReply {
  return sendPage(reply, { title: 'Linking did not work', content: html`<p>${message}</p><a class="button" href="${appUrl}">Back to Porchlight</a>` });
}

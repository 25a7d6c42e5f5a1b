import type { Service } from '@porchlight/contract/links';
import type { VendorCommand, VendorDevice, VendorMessage, VendorView } from '../../vendors/vendor';
import type { Panel } from './panel';
import { SERVICE_NAMES, serviceSchema } from '@porchlight/contract/links';
import { html } from 'lit-html';
import { when } from 'lit-html/directives/when.js';
import { act, read, submitted } from './api';

const BUTTON_LABELS = { on: 'Turn on', off: 'Turn off', scene: 'Activate' };

function renderDevice(accountPath: string, { id, name, actions }: VendorDevice) {
  const sendCommand = (command: Omit<VendorCommand, 'id'>) => act('POST', `${accountPath}/commands`, { id, ...command });
  return html`
    <article class="card" aria-label=${name}>
      <h3>${name}</h3>
      <div class="row">
        ${when(actions.length === 0, () => html`<p class="muted">Reports its state, and takes no commands.</p>`)}
        ${actions.filter(action => action !== 'brightness').map(action => html`<button class="grow" @click=${() => sendCommand({ action })}>${BUTTON_LABELS[action]}</button>`)}
      </div>
      ${when(actions.includes('brightness'), () => html`
        <form class="row" @submit=${submitted(({ brightness }) => sendCommand({
          action: 'brightness',
          brightness: Number(brightness),
        }))}>
          <label class="grow">Brightness, in % <input name="brightness" type="number" min="0" max="100" value="50" required></label>
          <button>Set</button>
        </form>
      `)}
    </article>
  `;
}

function renderMessage({ name, request, body }: VendorMessage) {
  const renderJson = (label: string, json: unknown) => html`<p class="muted">${label}</p><pre>${JSON.stringify(json, null, 1)}</pre>`;
  return html`
    <details>
      <summary style="word-break: break-all"><code>${name}</code></summary>
      ${when(request, () => renderJson('To the server', request))}
      ${renderJson('From the server', body)}
    </details>
  `;
}

function renderAccount(service: Service, { id, devices, messages }: VendorView['accounts'][number], index: number) {
  const accountPath = `/vendors/${service}/accounts/${id}`;
  const title = `${SERVICE_NAMES[service]} account ${index + 1}`;
  return html`
    <section class="stack" aria-label=${title}>
      <div class="row">
        <h2 class="grow">${title}</h2>
        <button @click=${() => act('POST', `${accountPath}/discovery`)}>List devices</button>
        <button @click=${() => act('DELETE', accountPath)}>Unlink</button>
      </div>
      <div class="columns">
        <div class="grid">
          ${when(devices.length === 0, () => html`<p class="muted">No devices are listed. Choose List devices to ask the server.</p>`)}
          ${devices.map(device => renderDevice(accountPath, device))}
        </div>
        <div class="card"><h3>Latest messages</h3>${messages.toReversed().map(renderMessage)}</div>
      </div>
    </section>
  `;
}

export const vendorsPanel: Panel = {
  id: 'vendors',
  title: 'Linked services',
  async view(detail) {
    const service = serviceSchema.catch('alexa').parse(detail);
    const { linkUrl, accounts } = await read<VendorView>(`/vendors/${service}`);
    return html`
      <div class="stack sections">
        <div class="row">
          ${serviceSchema.options.map(option => html`<a class="button" href="#vendors/${option}" aria-current=${option === service && 'page'}>${SERVICE_NAMES[option]}</a>`)}
          <span class="grow"></span>
          <a class="button primary" href=${linkUrl} target="_blank">Link an account</a>
        </div>
        ${when(accounts.length === 0, () => html`
          <div class="card empty">
            <h2>No account is linked</h2>
            <p class="muted">This stand-in uses the protocol of ${SERVICE_NAMES[service]}, and nothing leaves this computer. Link an account with an owner's login.</p>
          </div>
        `)}
        ${accounts.map((account, index) => renderAccount(service, account, index)).reverse()}
      </div>
    `;
  },
};

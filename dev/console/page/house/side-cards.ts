import type { HubCommand } from '@porchlight/contract/hub-socket';
import type { Faults } from '../../../hubs/virtual-hub';
import type { HubView, Welcome } from '../../views';
import { HOUR, MINUTE } from '@porchlight/contract/limits';
import { formatHubId } from '@porchlight/contract/typed-input';
import { inZone } from '@porchlight/domain/local-time';
import { html } from 'lit-html';
import { when } from 'lit-html/directives/when.js';
import { KINDS, MODELS } from '../../../house/models';
import { act, submitted } from '../api';

const COMMANDS_SHOWN = 8;
const CLOCK_STEPS = { '+1 min': MINUTE, '+10 min': 10 * MINUTE, '+1 h': HOUR };

export function labelCard({ hubId }: HubView) {
  return html`
    <section class="card label" aria-label="Hub label">
      <h2>Porchlight hub</h2>
      <img src="/hubs/${hubId}/qr.svg" alt="The hub ID as a QR code" width="174" height="174">
      <code>${formatHubId(hubId)}</code>
    </section>
  `;
}

export function newDeviceCard({ hubId }: HubView) {
  return html`
    <form class="card" @submit=${submitted(({ type }) => act('POST', `/hubs/${hubId}/devices`, { type }))}>
      <h2>New device</h2>
      <label>Product
        <select name="type">${KINDS.map(kind => html`<option value=${kind}>${MODELS[kind].product}</option>`)}</select>
      </label>
      <button class="primary">Put into pairing</button>
      <p class="muted">It joins while Add device is open in the app.</p>
    </form>
  `;
}

export function faultsCard({ hubId, faults }: HubView) {
  const change = (fault: Partial<Faults>) => act('PUT', `/hubs/${hubId}/faults`, Object.assign(faults, fault));
  const check = (label: string, name: 'drop' | 'offline') => html`
    <label class="check"><input type="checkbox" .checked=${faults[name]} @change=${() => change({ [name]: !faults[name] })}>${label}</label>
  `;
  return html`
    <section class="card">
      <h2>Faults</h2>
      <div>${check('Devices miss commands', 'drop')}${check('The hub has no internet', 'offline')}</div>
      <form class="row" @submit=${submitted(({ delay }) => change({
        delayMs: Number(delay),
      }))}>
        <label class="grow">Command delay, in ms <input name="delay" type="number" min="0" required .value=${String(faults.delayMs)}></label>
        <button>Set delay</button>
      </form>
    </section>
  `;
}

/** Converts the value of a `datetime-local` input, read in `timeZone`, to epoch milliseconds. */
function parseLocalTime(value: string, timeZone: string): number {
  return inZone(Date.parse(`${value}Z`), 'UTC').toPlainDateTime().toZonedDateTime(timeZone).epochMilliseconds;
}

export function renderClockCard(now: number, timeZone: string) {
  const setClock = (time: number) => act('PUT', '/clock', { now: time });
  return html`
    <section class="card" aria-label="Clock">
      <div class="row"><h2 class="grow">Clock</h2><button class="quiet" @click=${() => setClock(Date.now())}>Back to real time</button></div>
      <div>
        <p class="reading">${new Date(now).toLocaleString('en-GB', { dateStyle: 'medium', timeStyle: 'medium', timeZone })}</p>
        <p class="muted">For the server and every hub, shown in ${timeZone}.</p>
      </div>
      <div class="row">${Object.entries(CLOCK_STEPS).map(([label, step]) => html`<button class="grow" @click=${() => setClock(now + step)}>${label}</button>`)}</div>
      <form class="row" @submit=${submitted(({ time = '' }) => setClock(parseLocalTime(time, timeZone)))}>
        <label class="grow">Date and time <input name="time" type="datetime-local" required></label>
        <button>Jump</button>
      </form>
    </section>
  `;
}

export function commandsCard({ commands, devices }: HubView) {
  function line(command: HubCommand): string {
    if ('sceneId' in command)
      return 'A scene';
    const target = 'targets' in command
      ? `${command.targets.length} of the lights`
      : devices.find(({ ieee, endpoint }) => ieee === command.ieee && endpoint === command.endpoint)?.name ?? command.ieee;
    return `${target}: ${command.cluster} ${JSON.stringify(command.value)}`;
  }
  return html`
    <section class="card">
      <h2>Commands received</h2>
      ${when(commands.length === 0, () => html`<p class="muted">None yet. Switch something in the app.</p>`, () => html`
        <ol>${commands.slice(-COMMANDS_SHOWN).reverse().map(command => html`<li>${line(command)} <span class="muted">${command.source}</span></li>`)}</ol>
      `)}
    </section>
  `;
}

export function loginsCard({ logins }: Welcome) {
  return when(logins.length > 0, () => html`
    <section class="card">
      <h2>Sample logins</h2>
      ${logins.map(({ role, email, password }) => html`<p><span class="muted">${role}</span><br><code>${email}</code> · <code>${password}</code></p>`)}
    </section>
  `);
}

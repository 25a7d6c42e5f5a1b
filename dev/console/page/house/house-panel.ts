import type { DeviceView, HubSummary, HubView, Welcome } from '../../views';
import type { Panel } from '../panel';
import { formatHubId } from '@porchlight/contract/typed-input';
import { addressKey } from '@porchlight/contract/values';
import { html } from 'lit-html';
import { keyed } from 'lit-html/directives/keyed.js';
import { repeat } from 'lit-html/directives/repeat.js';
import { when } from 'lit-html/directives/when.js';
import { act, read } from '../api';
import { deviceCard } from './device-card';
import { commandsCard, faultsCard, labelCard, loginsCard, newDeviceCard, renderClockCard } from './side-cards';

const GROUPS: Record<string, DeviceView['type'][]> = {
  'Lights': ['light'],
  'Sensors': ['contact', 'motion'],
  'Remotes': ['remote'],
  'Outlets': ['outlet'],
  'Other devices': ['lock'],
};

async function startHub(): Promise<void> {
  const started = await act<{ hubId: string }>('POST', '/hubs', { keep: true });
  if (started)
    location.hash = `house/${started.hubId}`;
}

function deviceGroups({ hubId, devices }: HubView) {
  if (devices.length === 0) {
    return html`
      <div class="card empty">
        <h2>An empty house</h2>
        <p class="muted">Claim this hub in the app with its label, then put a new device into pairing.</p>
      </div>
    `;
  }
  return Object.entries(GROUPS).map(([title, types]) => {
    const members = devices.filter(device => types.includes(device.type));
    return when(members.length > 0, () => html`
      <section class="stack">
        <h2>${title}</h2>
        <div class="grid">${repeat(members, addressKey, device => deviceCard(hubId, device))}</div>
      </section>
    `);
  });
}

async function hubView(hubId: string) {
  const [hub, clock, welcome] = await Promise.all([
    read<HubView>(`/hubs/${hubId}`),
    read<{ now: string }>('/clock'),
    read<Welcome>('/welcome'),
  ]);
  const controlCards = [
    renderClockCard(Date.parse(clock.now), hub.timeZone),
    newDeviceCard(hub),
    faultsCard(hub),
    commandsCard(hub),
    loginsCard(welcome),
  ];
  // The label comes first only while it is needed for claiming the hub.
  const sideCards = hub.homeName === null
    ? [
        labelCard(hub),
        ...controlCards,
      ]
    : [
        ...controlCards,
        labelCard(hub),
      ];
  return keyed(hubId, html`
    <div class="columns">
      <div class="stack sections">${deviceGroups(hub)}</div>
      <div class="stack">${sideCards}</div>
    </div>
  `);
}

export const housePanel: Panel = {
  id: 'house',
  title: 'House',
  async view(hubId) {
    const hubs = await read<HubSummary[]>('/hubs');
    const chosen = hubs.find(hub => hub.hubId === hubId) ?? hubs[0];
    return html`
      <div class="stack sections">
        <nav class="row" aria-label="Hubs">
          ${hubs.map(hub => html`
            <a class="button" href="#house/${hub.hubId}" aria-current=${hub === chosen && 'page'}>${hub.homeName ?? `Unclaimed ${formatHubId(hub.hubId)}`}</a>
          `)}
          <button @click=${startHub}>New hub</button>
          <span class="grow"></span>
          ${chosen && when(chosen.connected, () => html`<span class="badge good">Hub online</span>`, () => html`<span class="badge">Hub offline</span>`)}
        </nav>
        ${chosen && await hubView(chosen.hubId)}
      </div>
    `;
  },
};

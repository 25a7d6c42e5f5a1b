import type { Touch } from '../../routes/devices';
import type { DeviceView } from '../../views';
import { html } from 'lit-html';
import { when } from 'lit-html/directives/when.js';
import { MODELS } from '../../../house/models';
import { act, submitted } from '../api';
import { devicePicture, glowOf } from './device-picture';

const FLAT_BATTERY = 5;
const NETWORK_BADGES = { joined: null, pairing: 'Pairing', alone: 'Not paired' };

function statusOf({ type, state }: DeviceView): string {
  const lit = state.on === true;
  return [
    state.on !== undefined && (lit ? 'On' : 'Off'),
    lit && state.level && `${state.level} %`,
    lit && state.ctKelvin && `${state.ctKelvin} K`,
    lit && typeof state.hue === 'number' && `hue ${state.hue}°, saturation ${state.sat} %`,
    lit && state.watts !== undefined && `${state.watts} W`,
    state.meterKwh !== undefined && `meter ${state.meterKwh.toFixed(2)} kWh`,
    type === 'contact' && (state.contactOpen ? 'Open' : 'Closed'),
    type === 'motion' && (state.motion ? 'Motion' : 'Still'),
    state.battery !== undefined && `Battery ${state.battery} %`,
  ].filter(Boolean).join(' · ');
}

function pressLabel(action: string): string {
  return action.replace('brightness_', 'dim ').replaceAll('_', ' ').replace(/^./, first => first.toUpperCase());
}

export function deviceCard(hubId: string, device: DeviceView) {
  const { ieee, endpoint, type, state, powered } = device;
  const model = MODELS[device.kind];
  const name = device.name ?? model.product;
  const badge = powered ? NETWORK_BADGES[device.network] : 'No power';
  const touch = (body: Touch) => act('PATCH', `/hubs/${hubId}/devices/${ieee}`, { ...body, endpoint });
  const action = (label: string, body: Touch) => html`<button ?disabled=${!powered} @click=${() => touch(body)}>${label}</button>`;
  const upkeep = (label: string, body: Touch) => html`<button class="quiet" @click=${() => touch(body)}>${label}</button>`;
  const flat = (state.battery ?? 100) <= FLAT_BATTERY;

  const actions = [
    state.on !== undefined && action(state.on ? 'Switch off' : 'Switch on', { on: !state.on }),
    type === 'contact' && action(state.contactOpen ? 'Close' : 'Open', { contactOpen: !state.contactOpen }),
    type === 'motion' && action('Walk past', { walkPast: true }),
    type === 'motion' && !model.pulses && action(state.motion ? 'Leave' : 'Stay in view', { motion: !state.motion }),
    ...(model.presses ?? []).map(press => action(pressLabel(press), { press })),
  ].filter(Boolean);

  return html`
    <article class="card device ${badge && 'apart'}" aria-label=${name} style="--light: ${glowOf(device)}">
      <div class="row">
        ${devicePicture(device)}
        <div class="grow">
          <h3>${name}</h3>
          <p>${statusOf(device)}</p>
        </div>
        ${badge && html`<span class="badge">${badge}</span>`}
      </div>
      <p class="muted">${model.product}. ${model.note}.<br><code>${ieee}/${endpoint}</code></p>
      <div class="row">${actions}</div>
      ${when(state.watts !== undefined, () => html`
        <form class="row" @submit=${submitted(({ watts }) => touch({
          loadWatts: Number(watts),
        }))}>
          <label class="grow">Appliance, in watts <input name="watts" type="number" min="0" max="3680" required .value=${String(device.loadWatts)}></label>
          <button>Plug in</button>
        </form>
      `)}
      <div class="row upkeep">
        ${upkeep(powered ? 'Cut power' : 'Restore power', { powered: !powered })}
        ${upkeep('Reset to pair', { reset: true })}
        ${when(model.sleeps, () => upkeep(flat ? 'New battery' : 'Drain battery', {
          battery: flat ? 100 : FLAT_BATTERY,
        }))}
      </div>
    </article>
  `;
}

import type { VirtualHub } from '../../hubs/virtual-hub';
import type { HomesByHubId } from '../../records';
import type { Stack } from '../../stack';
import type { HubSummary, HubView } from '../views';
import type { ConsoleRoutes, OfHub } from './context';
import { formatHubId } from '@porchlight/contract/typed-input';
import { addressKey } from '@porchlight/contract/values';
import { renderSVG } from 'uqr';
import * as z from 'zod';
import { rounded } from '../../house/readings';
import { deviceNames, getHomesByHubId } from '../../records';
import { findHub } from './context';

const newHubInput = z.object({
  keep: z.boolean().optional(),
});

const faultsInput = z.object({
  drop: z.boolean().nullish().transform(Boolean),
  delayMs: z.coerce.number().min(0).default(0),
  offline: z.boolean().nullish().transform(Boolean),
});

function createHubSummary({ id, connected }: VirtualHub, homes: HomesByHubId): HubSummary {
  return { hubId: id, homeName: homes.get(id)?.name ?? null, connected };
}

async function createHubView(hub: VirtualHub, { db }: Stack): Promise<HubView> {
  const [homes, names] = await Promise.all([
    getHomesByHubId(db),
    deviceNames(db, hub.id),
  ]);
  const devices = [
    ...hub.house.devices.values(),
  ].flatMap(device => device.model.endpoints.map((endpoint) => {
    const { ieee, kind, network, powered, blinks, model } = device;
    return {
      ieee,
      endpoint,
      type: model.type,
      kind,
      name: names.get(addressKey({ ieee, endpoint })) ?? null,
      network,
      powered,
      blinks,
      loadWatts: device.loadOn(endpoint),
      state: rounded(device.stateOf(endpoint)),
    };
  }));
  return {
    ...createHubSummary(hub, homes),
    timeZone: homes.get(hub.id)?.timeZone ?? 'UTC',
    faults: hub.faults,
    devices,
    commands: hub.commands,
  };
}

export const hubRoutes: ConsoleRoutes = (app, { stack, startKeptHub }) => {
  app.get('/hubs', async () => {
    const homes = await getHomesByHubId(stack.db);
    return [
      ...stack.hubs.values(),
    ].map(hub => createHubSummary(hub, homes));
  });

  app.post('/hubs', async ({ body }) => {
    const { keep } = newHubInput.parse(body ?? {});
    const hub = await (keep
      ? startKeptHub()
      : stack.startHub());
    return { hubId: hub.id };
  });

  app.get<OfHub>('/hubs/:id', ({ params }) => createHubView(findHub(stack, params.id), stack));

  app.get<OfHub>('/hubs/:id/qr.svg', ({ params }, reply) =>
    reply.type('image/svg+xml').send(renderSVG(formatHubId(findHub(stack, params.id).id), { border: 4 })));

  app.put<OfHub>('/hubs/:id/faults', async ({ params, body }) => {
    const hub = findHub(stack, params.id);
    await hub.setFaults(faultsInput.parse(body ?? {}));
    return hub.faults;
  });
};

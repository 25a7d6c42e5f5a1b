import type { VirtualHub } from '../../hubs/virtual-hub';
import type { Stack } from '../../stack';
import type { HubSummary, HubView } from '../views';
import type { ConsoleRoutes, OfHub } from './context';
import { formatHubId } from '@porchlight/contract/typed-input';
import { addressKey } from '@porchlight/contract/values';
import { renderSVG } from 'uqr';
import * as z from 'zod';
import { rounded } from '../../house/readings';
import { deviceNames, homeNames } from '../../records';
import { findHub } from './context';

const newHubInput = z.object({
  keep: z.boolean().optional(),
});

const faultsInput = z.object({
  drop: z.boolean().nullish().transform(Boolean),
  delayMs: z.coerce.number().min(0).default(0),
  offline: z.boolean().nullish().transform(Boolean),
});

function summaryOf({ id, connected }: VirtualHub, homes: Map<string, string>): HubSummary {
  return { hubId: id, homeName: homes.get(id) ?? null, connected };
}

async function viewOf(hub: VirtualHub, { db }: Stack): Promise<HubView> {
  const [homes, names] = await Promise.all([
    homeNames(db),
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
    ...summaryOf(hub, homes),
    faults: hub.faults,
    devices,
    commands: hub.commands,
  };
}

export const hubRoutes: ConsoleRoutes = (app, { stack, startKeptHub }) => {
  app.get('/hubs', async () => {
    const homes = await homeNames(stack.db);
    return [
      ...stack.hubs.values(),
    ].map(hub => summaryOf(hub, homes));
  });

  app.post('/hubs', async ({ body }) => {
    const { keep } = newHubInput.parse(body ?? {});
    const hub = await (keep
      ? startKeptHub()
      : stack.startHub());
    return { hubId: hub.id };
  });

  app.get<OfHub>('/hubs/:id', ({ params }) => viewOf(findHub(stack, params.id), stack));

  app.get<OfHub>('/hubs/:id/qr.svg', ({ params }, reply) =>
    reply.type('image/svg+xml').send(renderSVG(formatHubId(findHub(stack, params.id).id), { border: 4 })));

  app.put<OfHub>('/hubs/:id/faults', async ({ params, body }) => {
    const hub = findHub(stack, params.id);
    await hub.setFaults(faultsInput.parse(body ?? {}));
    return hub.faults;
  });
};

import { deviceRoutes } from '@porchlight/contract/devices';
import { linkRoutes } from '@porchlight/contract/links';
import { sceneRoutes } from '@porchlight/contract/scenes';
import { setUpHome } from '@porchlight/dev/homes';
import { linkAccount } from '@porchlight/dev/vendors/link-account';

export const SERVICES = ['alexa', 'google', 'ifttt'];

export async function setUpLinkedHome(stack, service, devices = { Lamp: 'light' }) {
  const home = await setUpHome(stack, { devices });
  return { ...home, account: await linkAccount(stack.vendors[service], home.owner) };
}

export function changeDevice(owner, { id }, body) {
  return owner.call(deviceRoutes.change, {
    params: { id },
    body,
  });
}

export function deleteDevice(owner, { id }) {
  return owner.call(deviceRoutes.remove, {
    params: { id },
  });
}

export function unlinkService(owner, service) {
  return owner.call(linkRoutes.unlink, {
    params: { service },
  });
}

/** A scene that sets `devices.Lamp` to 30 %. */
export async function createScene({ owner, hub, devices }) {
  const scene = await owner.call(sceneRoutes.create, {
    body: {
      name: 'Evening',
      items: [
        { deviceId: devices.Lamp.id, level: 30 },
      ],
    },
  });
  await hub.settled();
  return scene;
}

export function replayReports(hub, device, readings) {
  return hub.replay(readings.map(([attr, value]) => ({ ieee: device.zigbeeIeee, attr, value })));
}

export async function getLinkStatus(owner, service) {
  const { services } = await owner.call(linkRoutes.list);
  return services.find(status => status.service === service).link?.status;
}

/** The bodies of the messages with that name that a stand-in has received, oldest first. */
export function listMessages(account, name) {
  return account.messages.filter(message => message.name === name).map(message => message.body);
}

/** Whether the service's endpoint accepts `accessToken`. Unlike the stand-ins' own calls, this never refreshes it. */
export async function isTokenAccepted(stack, service, accessToken) {
  if (service === 'alexa') {
    const { event } = await stack.vendors.alexa.sendDirective({ accessToken, messages: [] }, 'Alexa.Discovery.Discover');
    return event.header.name === 'Discover.Response';
  }
  const headers = { 'authorization': `Bearer ${accessToken}`, 'content-type': 'application/json' };
  const query = {
    requestId: '1',
    inputs: [
      {
        intent: 'action.devices.QUERY',
        payload: { devices: [] },
      },
    ],
  };
  const response = service === 'google'
    ? await fetch(`${stack.url}/google/fulfillment`, {
        method: 'POST',
        headers,
        body: JSON.stringify(query),
      })
    : await fetch(`${stack.url}/ifttt/v1/user/info`, { headers });
  return response.ok;
}

/** Every row of every table, the job queue's included, as one string. */
export async function dumpDatabase({ db }) {
  const { rows } = await db.$client.query(`select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '')::text as content
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  return rows.map(row => row.content).join('');
}

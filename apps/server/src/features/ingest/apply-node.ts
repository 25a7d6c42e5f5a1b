import type { DeviceState } from '@porchlight/contract/devices';
import type { EntryOf, ZigbeeNode } from '@porchlight/contract/hub-outbox';
import type { Intake } from './intake';
import { isDeepStrictEqual } from 'node:util';
import { LIMITS } from '@porchlight/contract/limits';
import { addressKey } from '@porchlight/contract/values';
import { eq } from 'drizzle-orm';
import { newId } from '../../database/columns';
import { found } from '../../http/errors';
import { addressOf } from '../devices/address';
import { retireAddress } from '../devices/remove-device';
import { devices } from '../devices/tables';
import { addEvent } from '../events/store-events';
import { formatJoinedSummary } from '../events/wording';
import { devicesAt } from './intake';

type Arrival = EntryOf<'joined' | 'described'>;
type Hardware = ZigbeeNode['endpoints'][number] & { zigbeeIeee: string; vendor: string; model: string };

const UNKNOWN_STATE: Omit<DeviceState, 'deviceId' | 'updatedAt'> = {
  on: null,
  level: null,
  hue: null,
  sat: null,
  ctKelvin: null,
  naturalLight: false,
  watts: null,
  contactOpen: null,
  motion: null,
  powerOn: null,
  offAt: null,
};

/** The product's name, cut at a word to fit, and numbered if the home has one already. */
function freeName(product: string, taken: string[], copy = 1): string {
  const suffix = copy > 1
    ? ` ${copy}`
    : '';
  const fitting = new RegExp(`^.{1,${LIMITS.nameLength - suffix.length}}(?= |$)|^.{1,${LIMITS.nameLength - suffix.length}}`, 'u');
  const name = (fitting.exec(product.trim())?.[0].replace(/[\s,(/-]+$/, '') || 'Device') + suffix;
  return taken.includes(name)
    ? freeName(product, taken, copy + 1)
    : name;
}

async function addDevice(intake: Intake, { node, ts }: Arrival, hardware: Hardware): Promise<void> {
  const { change } = intake;
  const homeId = change.home.id;
  const others = await change.tx.select({ name: devices.name }).from(devices).where(eq(devices.homeId, homeId));
  change.setupChanged = true;
  if (others.length >= LIMITS.devicesPerHub) {
    change.messages.push([
      'pairing:news',
      { ieee: node.ieee, status: 'full', product: node.product },
    ]);
    return retireAddress(change, node.ieee);
  }
  const id = newId();
  const name = freeName(node.product, others.map(other => other.name));
  const state = { ...UNKNOWN_STATE, deviceId: id, updatedAt: ts };
  const device = found(await change.tx.insert(devices).values({
    ...hardware,
    id,
    homeId,
    name,
    state,
    createdAt: change.now,
  }).returning(), 'Device');
  intake.devices.set(addressKey(addressOf(device)), device);
  addEvent(change, {
    deviceId: id,
    kind: 'hub',
    source: 'sensor',
    topic: 'joined',
    summary: formatJoinedSummary(name),
    at: ts,
  });
}

/** A device that the home knows by its address keeps its record, whichever hub it joins. */
export async function applyNode(intake: Intake, arrival: Arrival): Promise<void> {
  const { change } = intake;
  const { ieee, vendor, model, endpoints } = arrival.node;
  const joined = arrival.type === 'joined';
  if (change.home.removals.includes(ieee))
    return;
  for (const traits of endpoints) {
    const hardware = {
      ...traits,
      zigbeeIeee: ieee,
      vendor,
      model,
    };
    const [known] = devicesAt(intake, [
      addressOf(hardware),
    ]);
    if (known && (joined || !isDeepStrictEqual(known, {
      ...known,
      ...hardware,
    }))) {
      const fields = { ...hardware, online: joined || known.online };
      Object.assign(known, fields);
      await change.tx.update(devices).set(fields).where(eq(devices.id, known.id));
      change.setupChanged = true;
    }
    else if (joined) {
      await addDevice(intake, arrival, hardware);
    }
  }
}

import { sql } from 'drizzle-orm';

export async function getDevice(person, deviceId) {
  const { devices } = await person.snapshot();
  return devices.find(device => device.id === deviceId);
}

/** The stored events of one device, oldest first, without its `joined` event. */
export async function listDeviceEvents(stack, deviceId) {
  const { rows } = await stack.db.execute(sql`select topic, source, at from events where device_id = ${deviceId} and topic <> 'joined' order by id`);
  return rows.map(row => ({
    ...row,
    at: new Date(row.at).toISOString(),
  }));
}

export function createReportEntry(device, reading, ts = new Date().toISOString()) {
  return {
    type: 'report',
    ieee: device.zigbeeIeee,
    endpoint: device.endpoint,
    source: 'sensor',
    ts,
    ...reading,
  };
}

// Generated definitions, and a few listed ones, expose an IAS zone only as `alarm_1`. Its zoneType attribute gives the sensor type.
import type { Models } from 'zigbee-herdsman';

const SENSOR_TYPES_BY_ZONE_TYPE: Record<number, 'motion' | 'contact'> = { 0x000D: 'motion', 0x0015: 'contact' };

export function findZoneEndpoint(device: Models.Device): Models.Endpoint | undefined {
  return device.endpoints.find(endpoint => endpoint.supportsInputCluster('ssIasZone'));
}

/** Uses the zoneType that herdsman has cached. Returns undefined for other zone types, such as fire or water. */
export function getZoneSensorType(device: Models.Device): 'motion' | 'contact' | undefined {
  return SENSOR_TYPES_BY_ZONE_TYPE[Number(findZoneEndpoint(device)?.getClusterAttributeValue('ssIasZone', 'zoneType'))];
}

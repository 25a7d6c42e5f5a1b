import type { Models } from 'zigbee-herdsman';
import type { Part } from '../mapping/part';
import type { Node } from './node';
import { findZoneEndpoint } from '../mapping/ias-zone';
import { unlessRefused } from '../sending/failures';

type Report = readonly ['genOnOff', 'onOff']
  | readonly ['genLevelCtrl', 'currentLevel']
  | readonly ['lightingColorCtrl', 'colorTemperature' | 'currentX' | 'currentY'];

const LONGEST_SILENCE_SECONDS = 3600;

/** The standard reports that would keep the part's state true. Most definitions of lights ask for none. */
function wantedReports({ fields }: Part, endpoint: Models.Endpoint): Report[] {
  const wanted: Report[] = [];
  if (fields.on?.readable)
    wanted.push(['genOnOff', 'onOff']);
  if (fields.level?.readable)
    wanted.push(['genLevelCtrl', 'currentLevel']);
  if (fields.white?.readable)
    wanted.push(['lightingColorCtrl', 'colorTemperature']);
  if (fields.color?.readable)
    wanted.push(['lightingColorCtrl', 'currentX'], ['lightingColorCtrl', 'currentY']);
  return wanted.filter(([cluster]) => endpoint.supportsInputCluster(cluster));
}

function agreedReport(endpoint: Models.Endpoint, name: string): Models.Endpoint['configuredReportings'][number] | undefined {
  return endpoint.configuredReportings.find(({ attribute }) => attribute.name === name);
}

export function cannotReport({ device, parts }: Node): boolean {
  return parts.some((part) => {
    const endpoint = device.getEndpoint(part.endpointId);
    return endpoint && wantedReports(part, endpoint).some(([, attribute]) => !agreedReport(endpoint, attribute));
  });
}

/** One attribute at a time, as a bulb that refuses one refuses the whole request. */
async function askForReports(part: Part, endpoint: Models.Endpoint, coordinator: Models.Endpoint): Promise<void> {
  const reports = wantedReports(part, endpoint);
  for (const cluster of new Set(reports.map(([name]) => name)))
    await endpoint.bind(cluster, coordinator).catch(unlessRefused);
  for (const [cluster, attribute] of reports) {
    // An earlier agreement is renewed, since a reset wipes it, and on its own terms, which may be the definition's.
    await endpoint.configureReporting(cluster, [
      {
        minimumReportInterval: attribute === 'onOff'
          ? 0
          : 1,
        maximumReportInterval: LONGEST_SILENCE_SECONDS,
        reportableChange: 1,
        ...agreedReport(endpoint, attribute),
        attribute,
      },
    ]).catch(unlessRefused);
  }
}

/** Bindings name the stick's address, so another stick needs new ones, as a new definition does. */
function setUpOf({ definition }: Node, coordinator: Models.Endpoint): string {
  return `${definition.model} ${definition.version} ${coordinator.deviceIeeeAddress}`;
}

export function isConfigured(node: Node, coordinator: Models.Endpoint): boolean {
  return node.device.meta.setUp === setUpOf(node, coordinator);
}

export async function configure(node: Node, device: Models.Device, coordinator: Models.Endpoint): Promise<void> {
  const configured = Promise.resolve(node.definition.configure?.(device, coordinator, node.definition));
  // A lamp that refuses part of its definition's set-up is still asked to report.
  await configured.catch(unlessRefused);
  for (const part of node.parts) {
    const endpoint = device.getEndpoint(part.endpointId);
    if (endpoint)
      await askForReports(part, endpoint, coordinator);
  }
  await configured;
  node.device.meta.setUp = setUpOf(node, coordinator);
  node.device.save();
  // A contact sensor notifies only on change, and is awake to be read only now.
  if (node.parts.some(part => part.fields.contactOpen))
    await findZoneEndpoint(device)?.read('ssIasZone', ['zoneStatus'], { sendPolicy: 'immediate', disableRecovery: true }).catch(() => {});
}

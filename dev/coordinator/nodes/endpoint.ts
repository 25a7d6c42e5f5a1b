import type { TrueState } from '../../house/device';
import type { Descriptor } from '../air-types';
import type { Cluster, Unit, Utterance } from './cluster';
import type { Request } from './zcl';
import { Zcl, ZSpec } from 'zigbee-herdsman';
import { createAttributes } from './attributes';
import { colourClusters } from './colour';
import { createFade } from './fade';
import { generalClusters } from './general';
import { meterClusters } from './meters';
import { remoteClusterIds } from './remotes';
import { sensorClusters, vendorClusterIds } from './sensors';
import { switchingClusters } from './switching';
import { Control } from './zcl';

type Reply = Omit<Utterance, 'cluster'>;

export type Endpoint = {
  descriptor: Descriptor;
  inGroup: (group: number) => boolean;
  serve: (request: Request) => Reply | undefined;
  newsOf: (patch: TrueState) => Utterance[];
};

const DEVICE_TYPES = {
  light: 0x0101,
  outlet: 0x010A,
  motion: 0x0107,
  contact: 0x0402,
  remote: 0x0820,
  lock: 0x000A,
};

export function createEndpoint(id: number, unit: Unit): Endpoint {
  const { model, kind } = unit.device;
  const fade = createFade(unit);
  const clusters: Record<string, Cluster> = {
    ...generalClusters(unit),
    ...switchingClusters(unit, fade),
    ...colourClusters(unit, fade),
    ...meterClusters(unit),
    ...sensorClusters(unit),
  };
  const attributes = createAttributes(clusters, unit);
  const { inputs, outputs } = remoteClusterIds(kind);

  function serve(request: Request): Reply | undefined {
    const { commandId, payload } = request;
    const withStatus = (status: Zcl.Status): Reply => ({
      control: Control.serverGlobal,
      command: Zcl.Foundation.defaultRsp.ID,
      body: [commandId, status],
    });
    if (request.isGlobal)
      return attributes.answer(request) ?? withStatus(Zcl.Status.UNSUP_COMMAND);
    const run = clusters[request.cluster]?.commands?.[request.command];
    if (!run)
      return withStatus(Zcl.Status.UNSUP_COMMAND);
    const body = run(name => (payload as Record<string, number>)[name] ?? 0);
    if (body)
      return { control: Control.serverCommand, command: commandId, body };
    return request.wantsDefaultResponse
      ? withStatus(Zcl.Status.SUCCESS)
      : undefined;
  }

  return {
    serve,
    descriptor: {
      id,
      profile: ZSpec.HA_PROFILE_ID,
      deviceType: DEVICE_TYPES[model.type],
      inputs: [
        ...Object.keys(clusters).map(name => Zcl.Utils.getCluster(name).ID),
        ...inputs,
        ...vendorClusterIds(model),
      ],
      outputs: [Zcl.Clusters.genOta.ID, ...outputs],
    },
    inGroup: group => unit.memory.groups.includes(group),
    newsOf: patch => [
      ...attributes.reports(patch),
      ...Object.values(clusters).flatMap(cluster => cluster.onChange?.(patch) || []),
    ],
  };
}

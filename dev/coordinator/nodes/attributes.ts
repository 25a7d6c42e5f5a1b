// One endpoint's attributes: reading, writing and reporting.
import type { TrueState } from '../../house/device';
import type { Clusters, LiveAttribute, Unit, Utterance, Value } from './cluster';
import type { Request } from './zcl';
import { Zcl } from 'zigbee-herdsman';
import { globalCommand } from './zcl';

type Attribute = LiveAttribute & { key: string; clusterName: string; cluster: number; attrId: number; dataType: number; told?: Value };
type Asked = { attrId: number; attrData: Value; maxRepIntval?: number };

export type Attributes = {
  /** Nothing, for a global command that is not about attributes. */
  answer: (request: Request) => Omit<Utterance, 'cluster'> | undefined;
  reports: (patch: TrueState) => Utterance[];
};

const { SUCCESS, UNSUPPORTED_ATTRIBUTE, UNREPORTABLE_ATTRIBUTE, READ_ONLY } = Zcl.Status;
const NEVER_REPORT = 0xFFFF;

function listAttributes(clusters: Clusters, { memory: { kept } }: Unit): Attribute[] {
  return Object.entries(clusters).flatMap(([clusterName, { attributes }]) => Object.entries(attributes).map(([name, source]) => {
    const { ID: cluster, attributes: standard } = Zcl.Utils.getCluster(clusterName);
    const key = `${clusterName}.${name}`;
    const definition = standard[name];
    if (!definition)
      throw new Error(`Zigbee has no attribute ${key}`);
    const live: LiveAttribute = typeof source === 'object'
      ? source
      : {
          get: () => kept[key] ?? source,
          set: definition.write && (value => kept[key] = value),
        };
    return {
      ...live,
      key,
      clusterName,
      cluster,
      attrId: definition.ID,
      dataType: definition.type,
    };
  }));
}

function tell(attribute: Attribute): object {
  attribute.told = attribute.get();
  return {
    attrId: attribute.attrId,
    status: SUCCESS,
    dataType: attribute.dataType,
    attrData: attribute.told,
  };
}

export function createAttributes(clusters: Clusters, unit: Unit): Attributes {
  const { memory, device } = unit;
  const attributes = listAttributes(clusters, unit);

  function write(attribute: Attribute | undefined, { attrData }: Asked): Zcl.Status {
    attribute?.set?.(attrData);
    return attribute?.set
      ? SUCCESS
      : attribute ? READ_ONLY : UNSUPPORTED_ATTRIBUTE;
  }

  function configure(attribute: Attribute | undefined, { maxRepIntval }: Asked): Zcl.Status {
    if (!attribute)
      return UNSUPPORTED_ATTRIBUTE;
    if (device.model.silent)
      return UNREPORTABLE_ATTRIBUTE;
    memory.reported = memory.reported.filter(key => key !== attribute.key);
    if (maxRepIntval !== NEVER_REPORT)
      memory.reported.push(attribute.key);
    attribute.told = attribute.get();
    return SUCCESS;
  }

  return {
    answer({ cluster, command, payload, manufacturer }) {
      const asked = payload as Asked[];
      const isVendors = manufacturer !== undefined;
      const find = ({ attrId }: Asked): Attribute | undefined =>
        isVendors
          ? undefined
          : attributes.find(attribute => attribute.attrId === attrId && attribute.clusterName === cluster);
      // A vendor's own settings are accepted, and change nothing that the house can show.
      const statuses = (apply: typeof write): object[] =>
        asked.map(record => ({
          attrId: record.attrId,
          direction: 0,
          status: isVendors
            ? SUCCESS
            : apply(find(record), record),
        }));

      if (command === 'write')
        return globalCommand('writeRsp', statuses(write));
      if (command === 'configReport')
        return globalCommand('configReportRsp', statuses(configure));
      if (command !== 'read')
        return undefined;
      return globalCommand('readRsp', asked.map((record) => {
        const attribute = find(record);
        return attribute
          ? tell(attribute)
          : { attrId: record.attrId, status: UNSUPPORTED_ATTRIBUTE };
      }));
    },
    // A change is reported at once, whatever least interval and least change the host asked for.
    reports(patch) {
      const due = attributes.filter(({ key, get, told, restates, reportsUnasked }) =>
        (reportsUnasked || memory.reported.includes(key)) && (get() !== told || (restates && restates in patch)));
      return [
        ...new Set(due.map(({ cluster }) => cluster)),
      ].map(cluster => (
        {
          ...globalCommand('report', due.filter(attribute => attribute.cluster === cluster).map(tell)),
          cluster,
          via: cluster,
        }
      ));
    },
  };
}

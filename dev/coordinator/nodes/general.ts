// The clusters that devices of every kind have.
import type { Model } from '../../house/models';
import type { Cluster, Clusters, Unit, Utterance } from './cluster';
import { Zcl } from 'zigbee-herdsman';
import { u16, u32 } from '../stick/bytes';
import { Control } from './zcl';

const Code = Zcl.ManufacturerCode;
const MANUFACTURER_CODES: Record<string, number> = {
  IKEA: Code.IKEA_OF_SWEDEN,
  Innr: Code.INNR_LIGHTING_BV,
  OSRAM: Code.LEDVANCE_GMBH,
  Philips: Code.SIGNIFY_NETHERLANDS_B_V,
  SONOFF: Code.SHENZHEN_COOLKIT_TECHNOLOGY_CO_LTD,
  Yale: Code.ASSA_ABLOY,
};
const GROUP_CAPACITY = 16;

/** Many makers leave their chip vendor's code in place. */
export function manufacturerCodeOf({ vendor }: Model): number {
  return MANUFACTURER_CODES[vendor] ?? Code.NXP_SEMICONDUCTORS;
}

export function firmwareQuery(model: Model): Utterance {
  return {
    cluster: Zcl.Clusters.genOta.ID,
    control: Control.clientCommand,
    command: 0x01,
    body: [
      0,
      u16(manufacturerCodeOf(model), 1),
      u32(1),
    ],
  };
}

function basic({ manufacturerName, modelId, sleeps }: Model): Cluster {
  return {
    attributes: {
      manufacturerName,
      modelId,
      powerSource: sleeps ? Zcl.PowerSource.Battery : Zcl.PowerSource['Mains (single phase)'],
      zclVersion: 3,
      appVersion: 1,
      stackVersion: 2,
      hwVersion: 1,
      dateCode: '20230301',
      // The catalogue reads this: older IKEA firmware binds only to groups, and counts its battery differently.
      swBuildId: '24.4.6',
    },
  };
}

function identify({ device }: Unit): Cluster {
  const STOP_EFFECTS = 0xFE;
  return {
    attributes: { identifyTime: 0 },
    commands: {
      identify: field => void (field('identifytime') > 0 && device.blinks++),
      triggerEffect: field => void (field('effectid') < STOP_EFFECTS && device.blinks++),
    },
  };
}

function groups({ memory }: Unit): Cluster {
  const without = (group: number): number[] => memory.groups.filter(other => other !== group);
  return {
    attributes: { nameSupport: 0 },
    commands: {
      add(field) {
        memory.groups = [
          ...without(field('groupid')),
          field('groupid'),
        ];
        return [
          Zcl.Status.SUCCESS,
          u16(field('groupid')),
        ];
      },
      remove(field) {
        memory.groups = without(field('groupid'));
        return [
          Zcl.Status.SUCCESS,
          u16(field('groupid')),
        ];
      },
      removeAll() {
        memory.groups = [];
      },
      getMembership: () => [
        GROUP_CAPACITY - memory.groups.length,
        memory.groups.length,
        u16(...memory.groups),
      ],
    },
  };
}

export function generalClusters(unit: Unit): Clusters {
  const { model } = unit.device;
  return {
    genBasic: basic(model),
    genIdentify: identify(unit),
    ...(!model.sleeps && {
      genGroups: groups(unit),
    }),
  };
}

// What battery devices have: the battery, check-ins, and the thing that they sense.
import type { Model } from '../../house/models';
import type { Cluster, Clusters, Unit } from './cluster';
import { Zcl } from 'zigbee-herdsman';
import { u16 } from '../stick/bytes';
import { Control, globalCommand } from './zcl';

const { genBasic, genPollCtrl, msOccupancySensing, ssIasZone } = Zcl.Clusters;
const CHECK_IN_QUARTER_SECONDS = 55 * 60 * 4;
const SONOFF_SETTINGS = 0xFC11;

function battery({ state }: Unit): Cluster {
  return {
    attributes: {
      batteryPercentageRemaining: {
        get: () => Math.round((state().battery ?? 100) * 2),
        restates: 'battery',
      },
      batteryVoltage: 30,
      batteryAlarmState: 0,
    },
  };
}

function pollControl(): Cluster {
  const accept = (): void => {};
  return {
    attributes: { checkinInterval: CHECK_IN_QUARTER_SECONDS },
    commands: { checkinRsp: accept, fastPollStop: accept },
    onChange: patch => 'battery' in patch && {
      cluster: genPollCtrl.ID,
      via: genPollCtrl.ID,
      control: Control.serverCommand,
      command: 0x00,
    },
  };
}

function occupancy({ state }: Unit): Cluster {
  return {
    attributes: {
      occupancy: {
        get: () => Number(state().motion),
        restates: 'motion',
      },
      ultrasonicOToUDelay: 60,
    },
  };
}

/** A zone says nothing until a host has enrolled it. */
function contactZone({ state, memory: { kept } }: Unit): Cluster {
  const CONTACT_SWITCH = 0x15;
  const status = (): number => Number(state().contactOpen);
  return {
    attributes: {
      zoneState: 0,
      zoneType: CONTACT_SWITCH,
      zoneStatus: { get: status },
      iasCieAddr: '0x0000000000000000',
      zoneId: 0xFF,
    },
    commands: {
      enrollRsp(field) {
        kept['ssIasZone.zoneState'] = Number(field('enrollrspcode') === 0);
        kept['ssIasZone.zoneId'] = field('zoneid');
      },
    },
    onChange: patch => 'contactOpen' in patch && kept['ssIasZone.zoneState'] === 1
      && {
        cluster: ssIasZone.ID,
        control: Control.serverCommand,
        command: 0x00,
        body: [
          u16(status()),
          0,
          Number(kept['ssIasZone.zoneId']),
          u16(0),
        ],
      },
  };
}

/** Xiaomi's first sensors need no binding, never clear, and give their battery's voltage inside a structure of their own. */
function xiaomiOccupancy({ state }: Unit): Cluster {
  const { BITMAP8, BOOLEAN, STRUCT, UINT8, UINT16, UINT40 } = Zcl.DataType;
  return {
    attributes: {},
    onChange(patch) {
      if (patch.motion) {
        return {
          cluster: msOccupancySensing.ID,
          ...globalCommand('report', [
            { attrId: 0, dataType: BITMAP8, attrData: 1 },
          ]),
        };
      }
      const millivolts = Math.round(2850 + 1.5 * (state().battery ?? 100));
      const attrData = [
        [BOOLEAN, 1],
        [UINT16, millivolts],
        [UINT16, 424],
        [UINT40, 0],
        [UINT16, 1],
        [UINT8, 90],
      ].map(([elmType, elmVal]) => ({ elmType, elmVal }));
      return 'battery' in patch && {
        cluster: genBasic.ID,
        ...globalCommand('report', [
          { attrId: 0xFF02, dataType: STRUCT, attrData },
        ]),
      };
    },
  };
}

export function vendorClusterIds({ vendor }: Model): number[] {
  return vendor === 'SONOFF'
    ? [SONOFF_SETTINGS]
    : [];
}

export function sensorClusters(unit: Unit): Clusters {
  const { type, sleeps, pulses } = unit.device.model;
  if (pulses) {
    return {
      msOccupancySensing: xiaomiOccupancy(unit),
    };
  }
  return {
    ...(sleeps && {
      genPowerCfg: battery(unit),
    }),
    ...(type === 'motion' && {
      msOccupancySensing: occupancy(unit),
      genPollCtrl: pollControl(),
    }),
    ...(type === 'contact' && {
      ssIasZone: contactZone(unit),
      genPollCtrl: pollControl(),
    }),
    ...(type === 'lock' && {
      closuresDoorLock: {
        attributes: { lockState: 1, lockType: 0, actuatorEnabled: 1 },
      },
    }),
  };
}

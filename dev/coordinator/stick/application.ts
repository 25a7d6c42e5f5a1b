// The application framework: the stick's endpoints, and ZCL frames on their way out.
import type { Buffer } from 'node:buffer';
import type { Delivery } from '../air-types';
import type { Handlers } from './commands';
import type { StickState } from './stick-state';
import { Af, Status } from './commands';

const TO_GROUP = 1;
const CONFIRMATIONS = { sent: Status.ok, noAck: Status.noAck, expired: Status.expired };

function readClusters(data: Buffer, offset: number): number[] {
  return Array.from({
    length: data.readUInt8(offset),
  }, (_, index) => data.readUInt16LE(offset + 1 + index * 2));
}

export function applicationHandlers(stick: StickState): Handlers {
  return {
    [Af.register](data) {
      const inputs = readClusters(data, 7);
      const outputs = readClusters(data, 8 + inputs.length * 2);
      stick.descriptors.push({
        id: data.readUInt8(0),
        profile: data.readUInt16LE(1),
        deviceType: data.readUInt16LE(3),
        inputs,
        outputs,
      });
      return [Status.ok];
    },
    [Af.dataRequest](data) {
      if (!stick.network)
        return [Status.invalid];
      const message = {
        endpoint: data.readUInt8(2),
        cluster: data.readUInt16LE(4),
        data: data.subarray(10),
      };
      const sendConfirmation = (delivery: Delivery): void => stick.indicate(Af.dataConfirm, [
        CONFIRMATIONS[delivery],
        data.readUInt8(3),
        data.readUInt8(6),
      ]);
      stick.air.unicast(data.readUInt16LE(0), message, sendConfirmation);
      return [Status.ok];
    },
    [Af.dataRequestExt](data) {
      if (!stick.network)
        return [Status.invalid];
      stick.indicate(Af.dataConfirm, [
        Status.ok,
        data.readUInt8(12),
        data.readUInt8(15),
      ]);
      // Broadcasts serve Green Power and Touchlink, which no device here speaks.
      if (data[0] === TO_GROUP) {
        stick.air.groupcast({
          group: data.readUInt16LE(1),
          endpoint: data.readUInt8(9),
          cluster: data.readUInt16LE(13),
          data: data.subarray(20),
        });
      }
      return [Status.ok];
    },
  };
}

import type { Buffer } from 'node:buffer';
import type { Message } from '../air-types';
import type { Utterance } from './cluster';
import { Zcl } from 'zigbee-herdsman';
import { pack, u16 } from '../stick/bytes';

export type Request = {
  cluster: string;
  command: string;
  commandId: number;
  sequence: number;
  isGlobal: boolean;
  isResponse: boolean;
  wantsDefaultResponse: boolean;
  manufacturer?: number;
  payload: unknown;
};

const Bit = {
  clusterCommand: 0x01,
  manufacturer: 0x04,
  fromServer: 0x08,
  noDefaultResponse: 0x10,
};

/** Frame control bytes. */
export const Control = {
  clientCommand: Bit.clusterCommand,
  serverCommand: Bit.clusterCommand | Bit.fromServer | Bit.noDefaultResponse,
  serverGlobal: Bit.fromServer | Bit.noDefaultResponse,
};

export function changesDevice({ data }: Message): boolean {
  return Boolean(data.readUInt8(0) & Bit.clusterCommand) || data[2] === Zcl.Foundation.write.ID;
}

function parse({ cluster, data }: Message): Zcl.Frame | undefined {
  try {
    return Zcl.Frame.fromBuffer(cluster, Zcl.Header.fromBuffer(data), data, {});
  }
  catch {
    // A vendor's own command, which the standard's tables cannot describe.
    return undefined;
  }
}

export function decode(message: Message): Request {
  const { data } = message;
  const control = data.readUInt8(0);
  const manufacturer = control & Bit.manufacturer
    ? data.readUInt16LE(1)
    : undefined;
  const offset = manufacturer === undefined
    ? 1
    : 3;
  const commandId = data.readUInt8(offset + 1);
  const frame = parse(message);
  return {
    cluster: frame?.cluster.name ?? String(message.cluster),
    command: frame?.command.name ?? String(commandId),
    commandId,
    sequence: data.readUInt8(offset),
    isGlobal: !(control & Bit.clusterCommand),
    isResponse: Boolean(control & Bit.fromServer) || frame?.command.name === 'defaultRsp',
    wantsDefaultResponse: !(control & Bit.noDefaultResponse),
    manufacturer,
    payload: frame?.payload,
  };
}

export function encode({ control, manufacturer, command, body = [] }: Omit<Utterance, 'cluster'>, sequence: number): Buffer {
  return pack(manufacturer === undefined
    ? [control, sequence, command, ...body]
    : [
        control | Bit.manufacturer,
        u16(manufacturer),
        sequence,
        command,
        ...body,
      ]);
}

/** A global command from a server, such as a report, with its typed values laid out by zigbee-herdsman. */
export function globalCommand(name: keyof typeof Zcl.Foundation, records: object[]): Omit<Utterance, 'cluster'> {
  const frame = Zcl.Frame.create(Zcl.FrameType.GLOBAL, Zcl.Direction.SERVER_TO_CLIENT, true, undefined, 0, name, 'genBasic', records, {});
  return {
    control: Control.serverGlobal,
    command: frame.command.ID,
    body: [
      frame.toBuffer().subarray(frame.header.length),
    ],
  };
}

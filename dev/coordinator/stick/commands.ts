// Z-Stack's monitor and test interface. A command's high byte is its subsystem.
import type { Buffer } from 'node:buffer';
import type { Bytes } from './bytes';

/** Each answers its request's response, or nothing where the request has none. */
export type Handlers = Record<number, (data: Buffer) => Bytes | undefined>;

export const RPC_ERROR = 0x0000;

export const Sys = {
  resetReq: 0x0100,
  ping: 0x0101,
  version: 0x0102,
  getExtAddr: 0x0104,
  osalNvItemInit: 0x0107,
  stackTune: 0x010F,
  osalNvDelete: 0x0112,
  osalNvLength: 0x0113,
  osalNvReadExt: 0x011C,
  osalNvWriteExt: 0x011D,
  nvLength: 0x0132,
  nvRead: 0x0133,
  nvWrite: 0x0134,
  resetInd: 0x0180,
} as const;

export const Af = {
  register: 0x0400,
  dataRequest: 0x0401,
  dataRequestExt: 0x0402,
  dataConfirm: 0x0480,
  incomingMsg: 0x0481,
} as const;

export const Zdo = {
  nwkAddrReq: 0x0500,
  ieeeAddrReq: 0x0501,
  nodeDescReq: 0x0502,
  simpleDescReq: 0x0504,
  activeEpReq: 0x0505,
  bindReq: 0x0521,
  unbindReq: 0x0522,
  mgmtLeaveReq: 0x0534,
  mgmtPermitJoinReq: 0x0536,
  startupFromApp: 0x0540,
  extRouteDisc: 0x0545,
  extFindGroup: 0x054A,
  extAddGroup: 0x054B,
  extNwkInfo: 0x0550,
  stateChangeInd: 0x05C0,
  endDeviceAnnceInd: 0x05C1,
  leaveInd: 0x05C9,
  tcDeviceInd: 0x05CA,
} as const;

export const Util = { getDeviceInfo: 0x0700, ledControl: 0x070A, assocGetWithAddress: 0x074A } as const;

export const AppConfig = { bdbStartCommissioning: 0x0F05, bdbSetChannel: 0x0F08 } as const;

export const Status = {
  ok: 0x00,
  failure: 0x01,
  invalid: 0x02,
  nvItemCreated: 0x09,
  nvFailed: 0x0A,
  notActive: 0x83,
  noAck: 0xE9,
  expired: 0xF0,
} as const;

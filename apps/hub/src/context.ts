import type { HubConfig } from '@porchlight/contract/hub-config';
import type { LiveReport } from '@porchlight/contract/hub-socket';
import type { PairingNews } from '@porchlight/contract/hubs';
import type { Reading } from '@porchlight/contract/reports';
import type { Clock } from '@porchlight/domain/clock';
import type { EventEmitter } from 'node:events';
import type { Device, Registry } from './devices/registry';
import type { Origin } from './devices/report';
import type { HubTime } from './hub-time';
import type { Log } from './log';
import type { Change, Radio } from './radio';
import type { Store } from './store/open-store';
import type { Outbox } from './uplink/outbox';

export type Sensed = 'motion' | 'clear' | 'open' | 'close';

export type HubEvents = EventEmitter<{
  /** Once a second. Whatever falls due goes by this, and so follows a clock that is set. */
  tick: [now: number];
  /** Once a minute, and when the clock has been set. */
  minute: [now: number];
  /** The time did not simply run on since the last tick. */
  jumped: [];
  /** The time is known at last, and is `shift` ms later than the hub had it. */
  dated: [shift: number];
  /** Null when the hub has forgotten its home. */
  config: [config: HubConfig | null];
  /** What a device said, before its state takes it in. */
  frame: [device: Device, readings: Reading[], at: number];
  sensed: [sensor: Device, what: Sensed];
  press: [remote: Device, name: string];
  /** The device's state has taken in something new. */
  changed: [device: Device, reading: Reading, origin: Origin];
  /** The device has answered a change. */
  obeyed: [device: Device, change: Change, origin: Origin];
  /** Nothing more is on its way to the device. */
  idle: [device: Device];
  powered: [device: Device];
  offline: [device: Device];
  forgotten: [device: Device];
  live: [report: LiveReport];
  pairing: [news: PairingNews];
  radio: [];
  linked: [];
  /** The outbox holds something that a person is waiting for. */
  urgent: [];
  /** Whatever is held back belongs in the outbox now. */
  flush: [];
}>;

/** What every part of the hub is handed. */
export type HubContext = {
  radio: Radio;
  store: Store;
  clock: Clock;
  log: Log;
  events: HubEvents;
  time: HubTime;
  outbox: Outbox;
  devices: Registry;
  status: { radioReady: boolean; linked: boolean; stopped: boolean };
};

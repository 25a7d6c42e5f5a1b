import type { PowerOn } from '@porchlight/contract/values';
import type { Cancel, Clock } from '@porchlight/domain/clock';
import type { EventEmitter } from 'node:events';
import type { Kind, Model } from './models';
import { HOUR, SECOND } from '@porchlight/contract/limits';
import { MODELS } from './models';

const IN_VIEW_FOR = 10 * SECOND;

/** One endpoint, in the contract's units. Fractions are kept, and so is a white beyond 2200–6500 K. */
export type TrueState = {
  on?: boolean;
  level?: number;
  hue?: number | null;
  sat?: number | null;
  ctKelvin?: number | null;
  powerOn?: PowerOn;
  watts?: number;
  meterKwh?: number;
  contactOpen?: boolean;
  motion?: boolean;
  battery?: number;
};

/** A device that is `pairing` joins the first open network. One that is `alone` waits for a reset. */
export type Network = 'pairing' | 'joined' | 'alone';

/** An unpowered device raises nothing but `power`. */
export type DeviceEvents = {
  /** Names all that was set, changed or not, so that a second pulse of motion shows. */
  change: [device: VirtualDevice, endpoint: number, patch: TrueState];
  press: [device: VirtualDevice, action: string];
  power: [device: VirtualDevice, powered: boolean];
  /** It has left its network, and `pairing` follows. */
  reset: [device: VirtualDevice];
  /** It is looking for a network: it is new, reset, or powered again while pairing. */
  pairing: [device: VirtualDevice];
};

export type DeviceMemory = {
  kind: Kind;
  ieee: string;
  powered?: boolean;
  network?: Network;
  /** By endpoint. */
  states?: Record<number, TrueState>;
  /** By endpoint: the watts that the appliance on an outlet draws while it is on. */
  loads?: Record<number, number>;
};

function factoryState(model: Model): TrueState {
  const can = new Set(model.capabilities);
  return {
    ...(can.has('onoff') && { on: false }),
    ...(can.has('level') && { level: 100 }),
    ...(can.has('color') && { hue: null, sat: null }),
    ...(can.has('ct') && { ctKelvin: 3125 }),
    ...(can.has('power') && { watts: 0 }),
    ...(model.meter && { meterKwh: 0 }),
    ...(model.powerOn && {
      powerOn: model.type === 'light'
        ? 'on'
        : 'previous',
    }),
    ...(model.sleeps && { battery: 100 }),
    ...(model.type === 'contact' && { contactOpen: false }),
    ...(model.type === 'motion' && { motion: false }),
  };
}

export class VirtualDevice {
  readonly kind: Kind;
  readonly ieee: string;
  readonly model: Model;
  powered: boolean;
  network: Network;
  /** How often it was told to show itself. */
  blinks = 0;

  readonly #states: Record<number, TrueState>;
  readonly #loads: Record<number, number>;
  readonly #events: Pick<EventEmitter<DeviceEvents>, 'emit'>;
  readonly #clock: Clock;
  #meteredAt: number;
  #stopWalking?: Cancel;

  constructor(memory: DeviceMemory, events: Pick<EventEmitter<DeviceEvents>, 'emit'>, clock: Clock) {
    this.kind = memory.kind;
    this.ieee = memory.ieee;
    this.model = MODELS[memory.kind];
    this.powered = memory.powered ?? true;
    this.network = memory.network ?? 'pairing';
    this.#states = Object.fromEntries(this.model.endpoints.map(endpoint => [
      endpoint,
      {
        ...factoryState(this.model),
        ...memory.states?.[endpoint],
      },
    ]));
    this.#loads = { ...memory.loads };
    this.#events = events;
    this.#clock = clock;
    this.#meteredAt = clock.now();
  }

  /** Its first endpoint, and for most its only one. */
  get endpoint(): number {
    return this.model.endpoints[0];
  }

  get state(): Readonly<TrueState> {
    return this.stateOf(this.endpoint);
  }

  get memory(): Required<DeviceMemory> {
    const { kind, ieee, powered, network } = this;
    return {
      kind,
      ieee,
      powered,
      network,
      states: this.#states,
      loads: this.#loads,
    };
  }

  stateOf(endpoint: number): Readonly<TrueState> {
    const state = this.#states[endpoint];
    if (!state)
      throw new Error(`${this.model.product} has no endpoint ${endpoint}`);
    return state;
  }

  /** Whatever changes the device: a command that reached it, a hand on its switch, a door that opens. */
  set(wanted: TrueState, endpoint = this.endpoint): void {
    const patch = this.setQuietly(wanted, endpoint);
    if (this.powered)
      this.#events.emit('change', this, endpoint, patch);
  }

  /** As `set`, but nobody is told. Answers with what the device made of it. */
  setQuietly(wanted: TrueState, endpoint = this.endpoint): TrueState {
    this.#runMeter();
    if (wanted.motion !== undefined)
      this.rest();
    const patch = {
      ...wanted,
      ...this.#colourAfter(wanted),
    };
    if (wanted.on !== undefined && wanted.watts === undefined && this.model.capabilities.includes('power')) {
      patch.watts = wanted.on
        ? this.#loads[endpoint] ?? 0
        : 0;
    }
    this.#states[endpoint] = {
      ...this.stateOf(endpoint),
      ...patch,
    };
    return patch;
  }

  loadOn(endpoint: number): number {
    return this.#loads[endpoint] ?? 0;
  }

  /** Plugs an appliance of so many watts into an outlet. */
  plugIn(watts: number, endpoint = this.endpoint): void {
    this.#loads[endpoint] = watts;
    if (this.stateOf(endpoint).on && this.model.capabilities.includes('power'))
      this.set({ watts }, endpoint);
  }

  /** Motion now, and stillness a few seconds on. */
  walkPast(): void {
    this.set({ motion: true });
    this.#stopWalking = this.#clock.after(IN_VIEW_FOR, () => this.set({ motion: false }));
  }

  /** Leaves nothing waiting on the clock. */
  rest(): void {
    this.#stopWalking?.();
  }

  press(action: string): void {
    if (this.powered)
      this.#events.emit('press', this, action);
  }

  /** The wall switch, the plug or the battery. */
  setPower(powered: boolean): void {
    if (powered === this.powered)
      return;
    this.#runMeter();
    this.powered = powered;
    for (const endpoint of this.model.endpoints) {
      const { powerOn = 'previous' } = this.stateOf(endpoint);
      if (powered && powerOn !== 'previous')
        this.setQuietly({ on: powerOn === 'on' }, endpoint);
    }
    this.#events.emit('power', this, powered);
    if (powered && this.network === 'pairing')
      this.#events.emit('pairing', this);
  }

  /** A factory reset: it leaves its network and goes into pairing. */
  reset(): void {
    const leaves = this.network === 'joined';
    this.network = 'pairing';
    if (!this.powered)
      return;
    if (leaves)
      this.#events.emit('reset', this);
    this.#events.emit('pairing', this);
  }

  /** What a battery device says when it wakes with no news. */
  checkIn(): void {
    if (this.model.sleeps)
      this.set({ battery: this.state.battery });
  }

  /** Reports the meter, if an appliance is plugged in. */
  readMeter(): void {
    this.#runMeter();
    if (this.model.meter && this.#loads[this.endpoint])
      this.set({ meterKwh: this.state.meterKwh });
  }

  #runMeter(): void {
    const hours = Math.max(0, this.#clock.now() - this.#meteredAt) / HOUR;
    this.#meteredAt = this.#clock.now();
    const { meterKwh, watts = 0 } = this.state;
    if (this.powered && meterKwh !== undefined)
      this.#states[this.endpoint] = { ...this.state, meterKwh: meterKwh + watts / 1000 * hours };
  }

  #colourAfter({ hue, sat, ctKelvin }: TrueState): TrueState {
    const { mireds, colorModes } = this.model;
    if (ctKelvin && mireds) {
      return {
        ctKelvin: Math.min(1e6 / mireds.min, Math.max(1e6 / mireds.max, ctKelvin)),
        ...(colorModes && { hue: null, sat: null }),
      };
    }
    return typeof (hue ?? sat) === 'number'
      ? { ctKelvin: null }
      : {};
  }
}

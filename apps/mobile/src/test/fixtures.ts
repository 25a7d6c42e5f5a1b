import { randomBytes, randomUUID } from 'node:crypto';

const NOW = '2027-07-01T10:00:00.000Z';
const HOME_ID = '00000000-0000-4000-8000-000000000001';

const DEVICE_DEFAULTS = {
  light: {
    capabilities: ['onoff', 'level', 'color', 'ct'],
    ctRange: { min: 2200, max: 6500 },
    canIdentify: true,
    state: { on: true, level: 40, ctKelvin: 2700 },
  },
  outlet: {
    capabilities: ['onoff', 'power'],
    state: { on: true, watts: 60 },
  },
  motion: {
    battery: 80,
    state: { motion: false },
  },
  contact: {
    battery: 80,
    state: { contactOpen: false },
  },
  remote: { battery: 80 },
};

const EMPTY_STATE = {
  on: null,
  level: null,
  hue: null,
  sat: null,
  ctKelvin: null,
  naturalLight: false,
  watts: null,
  contactOpen: null,
  motion: null,
  powerOn: null,
  offAt: null,
};

export const USER = {
  id: '00000000-0000-4000-8000-000000000002',
  email: 'owner@example.com',
  emailConfirmed: true,
  displayName: 'Owner',
  createdAt: NOW,
};

export function buildRoom(name, order = 0) {
  return {
    id: randomUUID(),
    homeId: HOME_ID,
    name,
    order,
  };
}

/** `overrides.state` is merged into the default state of `type`. */
export function buildDevice(type, overrides = {}) {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    homeId: HOME_ID,
    roomId: null,
    zigbeeIeee: randomBytes(8).toString('hex'),
    endpoint: 1,
    type,
    name: type,
    vendor: 'Vendor',
    model: 'Model',
    capabilities: [],
    ctRange: null,
    powerOnChoices: [],
    canIdentify: false,
    online: true,
    battery: null,
    protected: false,
    targets: [],
    buttons: [],
    createdAt: NOW,
    ...DEVICE_DEFAULTS[type],
    ...overrides,
    state: {
      deviceId: id,
      updatedAt: NOW,
      ...EMPTY_STATE,
      ...DEVICE_DEFAULTS[type].state,
      ...overrides.state,
    },
  };
}

/** By default, an owner's empty home in Amsterdam with an online hub, at noon on 2027-07-01. */
export function buildSnapshot(overrides = {}) {
  return {
    home: {
      id: HOME_ID,
      name: 'Test home',
      timeZone: 'Europe/Amsterdam',
      lat: 52.37,
      lon: 4.9,
      mode: 'home',
      tariffPerKwh: null,
      currency: 'EUR',
    },
    role: 'owner',
    hub: {
      id: '0123456789AB',
      homeId: HOME_ID,
      firmware: '0.1.0',
      online: true,
      radioReady: true,
      synced: true,
      lastSeen: NOW,
      pairingUntil: null,
    },
    rooms: [],
    devices: [],
    scenes: [],
    timers: [],
    rules: [],
    now: NOW,
    today: {
      start: '2027-06-30T22:00:00.000Z',
      end: '2027-07-01T22:00:00.000Z',
      sunrise: '2027-07-01T03:23:00.000Z',
      noon: '2027-07-01T11:44:00.000Z',
      sunset: '2027-07-01T20:06:00.000Z',
    },
    ...overrides,
  };
}

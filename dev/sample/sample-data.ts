import type { Kind } from '../house/models';

export const OWNER_LOGIN = { role: 'Owner', email: 'owner@example.com', password: 'porchlight' };
export const MEMBER_LOGIN = { role: 'Member', email: 'member@example.com', password: 'porchlight' };
export const SAMPLE_LOGINS = [OWNER_LOGIN, MEMBER_LOGIN];

export const HOME_SETTINGS = {
  name: 'Sample home',
  timeZone: 'Europe/Amsterdam',
  lat: 52.37,
  lon: 4.9,
  currency: 'EUR',
};

export const ROOM_NAMES = [
  'Living room',
  'Kitchen',
  'Hall',
  'Bedroom',
  'Porch',
] as const;

/** `names` and `loadWatts` have one entry per endpoint. */
type SampleDevice = { ieee: string; kind: Kind; room: typeof ROOM_NAMES[number]; names: string[]; loadWatts?: number[] };

// The addresses are fixed so that a recreated hub is matched to the device records already in the database.
export const SAMPLE_DEVICES = [
  {
    ieee: '0200000000000001',
    kind: 'hueBulb',
    room: 'Living room',
    names: ['Floor lamp'],
  },
  {
    ieee: '0200000000000002',
    kind: 'light',
    room: 'Living room',
    names: ['Ceiling light'],
  },
  {
    ieee: '0200000000000003',
    kind: 'doubleSocket',
    room: 'Living room',
    names: ['Television', 'Speakers'],
    loadWatts: [85, 12],
  },
  {
    ieee: '0200000000000004',
    kind: 'hueRemote',
    room: 'Living room',
    names: ['Dimmer switch'],
  },
  {
    ieee: '0200000000000005',
    kind: 'narrowBulb',
    room: 'Kitchen',
    names: ['Table light'],
  },
  {
    ieee: '0200000000000006',
    kind: 'outlet',
    room: 'Kitchen',
    names: ['Fridge'],
    loadWatts: [45],
  },
  {
    ieee: '0200000000000007',
    kind: 'outlet',
    room: 'Kitchen',
    names: ['Coffee machine'],
    loadWatts: [1150],
  },
  {
    ieee: '0200000000000008',
    kind: 'ikeaBulb',
    room: 'Hall',
    names: ['Hall light'],
  },
  {
    ieee: '0200000000000009',
    kind: 'motion',
    room: 'Hall',
    names: ['Hall sensor'],
  },
  {
    ieee: '020000000000000a',
    kind: 'contact',
    room: 'Hall',
    names: ['Front door'],
  },
  {
    ieee: '020000000000000b',
    kind: 'xyBulb',
    room: 'Bedroom',
    names: ['Bedside lamp'],
  },
  {
    ieee: '020000000000000c',
    kind: 'remote',
    room: 'Bedroom',
    names: ['Bedside switch'],
  },
  {
    ieee: '020000000000000d',
    kind: 'silentBulb',
    room: 'Porch',
    names: ['Porch light'],
  },
  {
    ieee: '020000000000000e',
    kind: 'pulsingMotion',
    room: 'Porch',
    names: ['Porch sensor'],
  },
] as const satisfies SampleDevice[];

export type SampleDeviceName = typeof SAMPLE_DEVICES[number]['names'][number];

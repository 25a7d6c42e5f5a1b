import { findDeviceReferences } from './device-references';

const EMPTY_HOME = {
  scenes: [],
  timers: [],
  rules: [],
  devices: [],
};

function buildScene(id, deviceIds) {
  return {
    id,
    items: deviceIds.map(deviceId => ({ deviceId })),
  };
}

it.each([
  {
    targets: ['lamp'],
    expected: [
      { isRequired: true },
    ],
  },
  {
    targets: ['lamp', 'spot'],
    expected: [
      { isRequired: false },
    ],
  },
  {
    targets: ['spot'],
    expected: [],
  },
])('finds $expected in each kind of record with the targets $targets', ({ targets, expected }) => {
  const automation = { action: 'on', targets };
  const home = {
    scenes: [
      buildScene('dinner', targets),
    ],
    timers: [automation],
    rules: [automation],
    devices: [
      { targets },
    ],
  };
  expect(findDeviceReferences('lamp', home)).toMatchObject({
    scenes: expected,
    timers: expected,
    rules: expected,
    remotes: expected,
  });
});

it('marks a rule\'s sensor as required', () => {
  const rule = {
    sensorId: 'door',
    action: 'on',
    targets: ['lamp', 'spot'],
  };
  expect(findDeviceReferences('door', {
    ...EMPTY_HOME,
    rules: [rule],
  }).rules).toEqual([
    { rule, isRequired: true },
  ]);
});

it('finds a timer whose scene has no other light', () => {
  const timer = { action: 'scene', sceneId: 'dinner', targets: [] };
  const home = {
    ...EMPTY_HOME,
    scenes: [
      buildScene('dinner', ['lamp']),
    ],
    timers: [timer],
  };
  expect(findDeviceReferences('lamp', home).timers).toEqual([
    { timer, isRequired: true },
  ]);
});

it('omits a timer whose scene has another light', () => {
  const timer = { action: 'scene', sceneId: 'dinner', targets: [] };
  const home = {
    ...EMPTY_HOME,
    scenes: [
      buildScene('dinner', ['lamp', 'spot']),
    ],
    timers: [timer],
  };
  expect(findDeviceReferences('lamp', home).timers).toEqual([]);
});

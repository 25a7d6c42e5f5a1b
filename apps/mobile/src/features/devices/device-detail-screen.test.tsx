import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { emitMessage, requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

const COLOUR_STATE = { hue: 200, sat: 50, ctKelvin: null };

function renderDetail(device, snapshotOverrides = {}) {
  return renderApp({
    path: `devices/${device.id}`,
    snapshot: buildSnapshot({
      devices: [device],
      ...snapshotOverrides,
    }),
    responses: {
      'POST /commands': ({ body }) => buildPendingCommand(body),
    },
  });
}

function buildPendingCommand({ deviceId, cluster, value }) {
  return {
    id: randomUUID(),
    status: 'pending',
    error: null,
    failedDeviceIds: [],
    hubId: null,
    deviceId,
    sceneId: null,
    payload: { cluster, value },
    source: 'app',
    createdAt: buildSnapshot().now,
  };
}

function getSentCommands() {
  return requests.filter(request => request.endpoint === 'POST /commands').map(request => request.body);
}

function getSliderLabels() {
  return screen.queryAllByRole('adjustable').map(slider => slider.props['aria-label']);
}

function fireAccessibilityAction(sliderName, actionName) {
  return fireEvent(screen.getByRole('adjustable', { name: sliderName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('a light', () => {
  it.each([
    [
      ['onoff'],
      [],
    ],
    [
      ['onoff', 'level'],
      ['Brightness'],
    ],
    [
      ['onoff', 'level', 'ct'],
      ['Brightness', 'Colour temperature'],
    ],
    [
      ['onoff', 'level', 'color'],
      ['Brightness', 'Colour wheel', 'Saturation'],
    ],
  ])('with the capabilities %j shows the sliders %j', async (capabilities, expected) => {
    await renderDetail(buildDevice('light', { capabilities }));
    expect(screen.getByRole('switch', { name: 'Power' })).toBeChecked();
    expect(getSliderLabels()).toEqual(expected);
  });

  it.each([
    {
      sliderName: 'Brightness',
      actionName: 'increment',
      state: {},
      expected: { cluster: 'level', value: 50 },
    },
    {
      sliderName: 'Brightness',
      actionName: 'decrement',
      state: { level: 5 },
      expected: { cluster: 'level', value: 1 },
    },
    {
      sliderName: 'Colour temperature',
      actionName: 'increment',
      state: {},
      expected: { cluster: 'ct', value: 2950 },
    },
    {
      sliderName: 'Colour wheel',
      actionName: 'increment',
      state: COLOUR_STATE,
      expected: {
        cluster: 'color',
        value: { hue: 215, sat: 50 },
      },
    },
    {
      sliderName: 'Saturation',
      actionName: 'decrement',
      state: COLOUR_STATE,
      expected: {
        cluster: 'color',
        value: { hue: 200, sat: 40 },
      },
    },
  ])('sends a command when a screen reader performs $actionName on $sliderName', async ({ sliderName, actionName, state, expected }) => {
    await renderDetail(buildDevice('light', { state }));
    await fireAccessibilityAction(sliderName, actionName);
    expect(getSentCommands()).toMatchObject([expected]);
  });

  it('limits the colour temperature slider to the bulb\'s range', async () => {
    await renderDetail(buildDevice('light', {
      ctRange: { min: 2203, max: 4000 },
    }));
    expect(screen.getByRole('adjustable', { name: 'Colour temperature' })).toHaveAccessibilityValue({ min: 2203, max: 4000 });
  });

  it('hides the white swatches outside the bulb\'s range', async () => {
    await renderDetail(buildDevice('light', {
      ctRange: { min: 2703, max: 6500 },
    }));
    expect(screen.getByRole('radio', { name: 'Warm' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Candle' })).toBeNull();
  });

  it('shows the natural lighting curve in the home\'s time zone', async () => {
    await renderDetail(buildDevice('light', {
      state: { naturalLight: true },
    }));
    expect(screen.getByRole('switch', { name: 'Natural lighting' })).toBeChecked();
    for (const time of ['05:23', '13:44', '22:06'])
      expect(screen.getByText(time)).toBeOnTheScreen();
  });

  it.each([
    [
      'the light',
      { online: false },
      {},
    ],
    [
      'the hub',
      {},
      {
        hub: {
          ...buildSnapshot().hub,
          online: false,
        },
      },
    ],
  ])('sends no command while %s is offline', async (_subject, deviceOverrides, snapshotOverrides) => {
    await renderDetail(buildDevice('light', deviceOverrides), snapshotOverrides);
    await fireEvent.press(screen.getByRole('switch', { name: 'Power' }));
    await fireAccessibilityAction('Brightness', 'increment');
    expect(getSentCommands()).toEqual([]);
  });
});

describe('an outlet', () => {
  it('with a meter shows its watts and links to Power', async () => {
    await renderDetail(buildDevice('outlet', {
      state: { watts: 86.44 },
    }));
    expect(screen.getByText('86 W')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Power use/ })).toBeEnabled();
  });

  it('without a meter has no link to Power', async () => {
    await renderDetail(buildDevice('outlet', {
      capabilities: ['onoff'],
      state: { watts: null },
    }));
    expect(screen.getByRole('switch', { name: 'Power' })).toBeChecked();
    expect(screen.queryByRole('button', { name: /Power use/ })).toBeNull();
  });

  it('shows the remaining time of its countdown', async () => {
    await renderDetail(buildDevice('outlet', {
      state: { offAt: '2027-07-01T11:30:00.000Z' },
    }));
    expect(screen.getByText('1 h 30 min left')).toBeOnTheScreen();
  });

  it('that is protected asks before it starts a countdown', async () => {
    await renderDetail(buildDevice('outlet', { name: 'Freezer', protected: true }));
    await fireEvent.press(screen.getByRole('button', { name: /Switch off after/ }));
    await fireEvent.press(screen.getByRole('button', { name: 'Start countdown' }));
    expect(getSentCommands()).toEqual([]);

    await fireEvent.press(screen.getByRole('button', { name: 'Switch off' }));
    expect(getSentCommands()).toMatchObject([
      { cluster: 'offAfter', value: 30, confirmed: true },
    ]);
  });
});

describe('a sensor', () => {
  it.each([
    [
      'motion',
      { motion: true },
      'Motion',
    ],
    [
      'motion',
      { motion: false },
      'No motion',
    ],
    [
      'contact',
      { contactOpen: true },
      'Open',
    ],
    [
      'contact',
      { contactOpen: false },
      'Closed',
    ],
    [
      'contact',
      { contactOpen: null },
      'No reading yet',
    ],
    [
      'contact',
      { updatedAt: '2027-07-01T06:15:00.000Z' },
      '08:15',
    ],
    [
      'contact',
      { updatedAt: '2027-06-30T21:59:00.000Z' },
      '30 Jun, 23:59',
    ],
  ])('of type %s with the state %j shows "%s"', async (type, state, expected) => {
    await renderDetail(buildDevice(type, { state }));
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows its battery level', async () => {
    await renderDetail(buildDevice('motion', { battery: 64 }));
    expect(screen.getByText('64 %')).toBeOnTheScreen();
  });
});

describe('a remote', () => {
  const lamp = buildDevice('light', { name: 'Lamp' });
  const remote = buildDevice('remote', {
    targets: [lamp.id],
    buttons: [
      { press: 'arrow_left_click', action: 'dimmer', sceneId: null },
    ],
  });

  it('shows a member its targets and buttons without editing controls', async () => {
    await renderDetail(remote, {
      role: 'member',
      devices: [remote, lamp],
    });
    expect(screen.getByText('Lamp')).toBeOnTheScreen();
    expect(screen.getByText('Arrow left click')).toBeOnTheScreen();
    expect(screen.queryAllByRole('button', { name: /Choose lights|Set up a button|Arrow left click/ })).toEqual([]);
  });

  it('preselects the saved action of a button that is pressed again', async () => {
    await renderDetail(remote, {
      devices: [remote, lamp],
    });
    await fireEvent.press(screen.getByRole('button', { name: /Set up a button/ }));
    const report = {
      deviceId: remote.id,
      ieee: remote.zigbeeIeee,
      endpoint: 1,
      attr: 'press',
      value: 'arrow_left_click',
      ts: remote.createdAt,
      source: 'remote',
    };
    await act(() => emitMessage('report', report));
    expect(screen.getByRole('radio', { name: 'Dimmer' })).toBeChecked();
  });
});

it.each([
  ['owner', 3],
  ['member', 0],
])('shows the role %s %i of Protect, Replace and Delete', async (role, expectedCount) => {
  await renderDetail(buildDevice('outlet'), { role });
  expect(screen.getByRole('button', { name: /Name/ })).toBeEnabled();
  expect(screen.queryAllByText(/^(?:Protect|Replace device|Delete device)$/)).toHaveLength(expectedCount);
});

it('rejects a blank name and announces the error', async () => {
  await renderDetail(buildDevice('contact'));
  await fireEvent.press(screen.getByRole('button', { name: /Name/ }));
  await fireEvent.changeText(screen.getByLabelText('Name'), '  ');
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a name');
});

it('explains that a device no longer exists', async () => {
  await renderDetail(buildDevice('light'), { devices: [] });
  expect(screen.getByText('This device is no longer in your home')).toBeOnTheScreen();
});

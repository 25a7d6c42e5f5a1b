import { TIMINGS } from '@porchlight/contract/limits';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDevice, buildRoom, buildSnapshot } from '@/test/fixtures';
import { emitMessage } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

it('shows the empty state in a home without devices', async () => {
  await renderApp();
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
});

it.each([
  ['light', 'On · 40 %'],
  ['outlet', 'On · 60 W'],
  ['motion', 'No motion'],
  ['contact', 'Closed'],
  ['remote', 'Battery 80 %'],
])('shows the state of a %s on its tile', async (type, expected) => {
  await renderApp({
    snapshot: buildSnapshot({
      devices: [
        buildDevice(type),
      ],
    }),
  });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('gives a room with lights one switch', async () => {
  const room = buildRoom('Kitchen');
  await renderApp({
    snapshot: buildSnapshot({
      rooms: [room],
      devices: [
        buildDevice('light', { roomId: room.id }),
      ],
    }),
  });
  expect(screen.getByRole('switch', { name: 'Kitchen lights' })).toBeChecked();
});

it('updates a tile from a report', async () => {
  const door = buildDevice('contact');
  await renderApp({
    snapshot: buildSnapshot({
      devices: [door],
    }),
  });
  await act(() => emitMessage('report', {
    deviceId: door.id,
    ieee: door.zigbeeIeee,
    endpoint: 1,
    attr: 'contactOpen',
    value: true,
    ts: door.createdAt,
    source: 'sensor',
  }));
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

it('rolls a tile back when its command times out', async () => {
  await renderApp({
    snapshot: buildSnapshot({
      devices: [
        buildDevice('light', { name: 'Lamp' }),
      ],
    }),
    responses: {
      'POST /commands': () => new Promise(() => {}),
    },
  });
  await fireEvent.press(screen.getByRole('switch', { name: 'Lamp' }));
  expect(screen.getByRole('switch', { name: 'Lamp' })).not.toBeChecked();
  await act(() => jest.advanceTimersByTimeAsync(TIMINGS.rollback));
  expect(screen.getByRole('switch', { name: 'Lamp' })).toBeChecked();
});

it('opens Device detail on a long press', async () => {
  await renderApp({
    snapshot: buildSnapshot({
      devices: [
        buildDevice('light', {
          name: 'Lamp',
          state: { hue: 20, sat: 90, ctKelvin: null },
        }),
      ],
    }),
  });
  await fireEvent(screen.getByRole('switch', { name: 'Lamp' }), 'longPress');
  expect(await screen.findByRole('heading', { name: 'Lamp' })).toBeOnTheScreen();
});

it('hides Add device from a member', async () => {
  await renderApp({
    snapshot: buildSnapshot({ role: 'member' }),
  });
  expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add device' })).toBeNull();
});

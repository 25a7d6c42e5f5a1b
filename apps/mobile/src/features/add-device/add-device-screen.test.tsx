import { TIMINGS } from '@porchlight/contract/limits';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { emitMessage, mockResponse } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

const idleSnapshot = buildSnapshot();
const hub = {
  ...idleSnapshot.hub,
  pairingUntil: new Date(Date.parse(idleSnapshot.now) + TIMINGS.pairing).toISOString(),
};

beforeEach(() => renderApp({
  path: 'add-device',
  snapshot: buildSnapshot({ hub }),
  responses: { 'POST /hubs/pairing': hub },
}));

it('counts down from 180 s', async () => {
  await act(() => jest.advanceTimersByTimeAsync(2500));
  expect(screen.getByRole('timer')).toHaveTextContent(/^2:5\d$/);
});

it('opens the naming sheet of a joined device', async () => {
  mockResponse('GET /home', buildSnapshot({
    hub,
    devices: [
      buildDevice('light', { name: 'Colour bulb' }),
    ],
  }));
  await act(() => emitMessage('home:changed', { homeId: hub.homeId }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Set up Colour bulb' }));
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Colour bulb');
});

it('states the device limit when the hub is full', async () => {
  await act(() => emitMessage('pairing:news', { ieee: '0123456789abcdef', status: 'full', product: 'Colour bulb' }));
  expect(screen.getByText(/at most 100 devices/)).toBeOnTheScreen();
});

it('keeps the joined devices listed after pairing ends', async () => {
  mockResponse('GET /home', buildSnapshot({
    devices: [
      buildDevice('light', { name: 'Colour bulb' }),
    ],
  }));
  await act(() => emitMessage('home:changed', { homeId: hub.homeId }));
  expect(await screen.findByRole('button', { name: 'Search again' })).toBeOnTheScreen();
  expect(screen.getByText('Colour bulb')).toBeOnTheScreen();
});

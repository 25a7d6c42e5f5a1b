import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';
import { buildSnapshot } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: jest.fn(),
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const NO_HOME = buildSnapshot({
  home: null,
  role: null,
  hub: null,
  today: null,
});

beforeEach(() => {
  useCameraPermissions.mockReturnValue([
    { status: 'granted', granted: true },
    jest.fn(),
  ]);
});

it('is the first screen of a user without a home', async () => {
  await renderApp({ snapshot: NO_HOME });
  expect(screen.getByRole('heading', { name: 'Hub setup' })).toBeOnTheScreen();
});

it('opens the scanner when the camera permission is granted', async () => {
  await renderApp({ snapshot: NO_HOME });
  await fireEvent.press(screen.getByRole('button', { name: 'Scan QR code' }));
  expect(screen.getByText(/Point the camera/)).toBeOnTheScreen();
});

it('shows only manual entry when the camera permission is denied', async () => {
  useCameraPermissions.mockReturnValue([
    { status: 'denied', granted: false, canAskAgain: false },
    jest.fn(),
  ]);
  await renderApp({ snapshot: NO_HOME });
  expect(screen.getByLabelText('Hub ID')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan QR code' })).toBeNull();
});

if (Platform.OS === 'android') {
  it('requests the camera permission again after a one-time grant has expired', async () => {
    useCameraPermissions.mockReturnValue([
      { status: 'denied', granted: false, canAskAgain: true },
      async () => ({ granted: true }),
    ]);
    await renderApp({ snapshot: NO_HOME });
    await fireEvent.press(screen.getByRole('button', { name: 'Scan QR code' }));
    expect(await screen.findByText(/Point the camera/)).toBeOnTheScreen();
  });
}

it('hides the scan button when the user denies the request', async () => {
  useCameraPermissions.mockReturnValue([
    { status: 'undetermined', granted: false, canAskAgain: true },
    async () => ({ granted: false }),
  ]);
  await renderApp({ snapshot: NO_HOME });
  await fireEvent.press(screen.getByRole('button', { name: 'Scan QR code' }));
  expect(await screen.findByText('Porchlight may not use the camera')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Scan QR code' })).toBeNull();
});

it('asks for typed coordinates when the location permission is denied', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  await renderApp({ snapshot: NO_HOME });
  await fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  expect(await screen.findByText(/may not use your location/)).toBeOnTheScreen();
});

it('asks for typed coordinates when the location lookup times out', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await renderApp({ snapshot: NO_HOME });
  await fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await act(() => jest.advanceTimersByTimeAsync(20_000));
  expect(await screen.findByText(/location could not be found/)).toBeOnTheScreen();
});

it('starts with the values of the owner\'s home if it has no hub', async () => {
  await renderApp({
    path: 'hub-setup',
    snapshot: buildSnapshot({ hub: null }),
  });
  expect(screen.getByLabelText('Home name')).toHaveDisplayValue('Test home');
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('52.37');
});

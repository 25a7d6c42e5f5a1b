import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDevice, buildSnapshot, USER } from '@/test/fixtures';
import { mockResponse, requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

const door = buildDevice('contact', { name: 'Front door' });
const notifyPref = {
  userId: USER.id,
  deviceId: door.id,
  enabled: true,
  awayOnly: true,
};
const NOTIFY_PREF_ENDPOINT = `PATCH /devices/${door.id}/notify-pref`;

function flushRequests() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderPath(path, { settings = {}, ...snapshotOverrides } = {}) {
  const snapshot = buildSnapshot({
    devices: [door],
    ...snapshotOverrides,
  });
  const responses = {
    'GET /alerts/settings': {
      email: true,
      hubOffline: true,
      silentSensor: true,
      lowBattery: true,
      notifyPrefs: [notifyPref],
      ...settings,
    },
    'PATCH /home': { ...snapshot.home, mode: 'away' },
  };
  await renderApp({ path, snapshot, responses });
  await flushRequests();
}

async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await flushRequests();
}

describe('the Notifications screen', () => {
  it('saves a sensor\'s level as a NotifyPref', async () => {
    await renderPath('notifications');

    await pressControl('radio', 'Always');

    expect(requests).toContainEqual({
      endpoint: NOTIFY_PREF_ENDPOINT,
      body: { enabled: true, awayOnly: false },
    });
  });

  it('saves only the option that was switched', async () => {
    await renderPath('notifications');

    await pressControl('switch', 'Low battery');

    expect(requests).toContainEqual({
      endpoint: 'PATCH /alerts/settings',
      body: { lowBattery: false },
    });
  });

  it('reverts a level that fails to save, and says why', async () => {
    await renderPath('notifications');
    mockResponse(NOTIFY_PREF_ENDPOINT, {
      error: { code: 'not_found', message: 'Sensor not found' },
    }, 404);

    await pressControl('radio', 'Off');

    expect(screen.getByText('Sensor not found')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'When Away' })).toBeChecked();
  });

  it('offers a member only the e-mail switch', async () => {
    await renderPath('notifications', { role: 'member' });

    expect(screen.getByRole('switch')).toHaveAccessibleName('By e-mail');
  });

  it('says that a build without a PushService sends no push notifications', async () => {
    await renderPath('notifications');

    expect(screen.getByText(/sends no push notifications/)).toBeOnTheScreen();
  });
});

describe('switching to Away', () => {
  const openContacts = ['Back door', 'Window'].map(name => buildDevice('contact', {
    name,
    state: { contactOpen: true },
  }));

  it.each([
    { expected: 'Still open: Back door, Window.', devices: openContacts },
    {
      expected: 'Front door is offline.',
      devices: [
        { ...door, online: false },
      ],
    },
    {
      expected: 'The hub is not working, so no sensor can alert you.',
      hub: {
        ...buildSnapshot().hub,
        online: false,
      },
    },
    {
      expected: 'Alerts by e-mail are turned off.',
      settings: { email: false },
    },
    {
      expected: 'You have turned off alerts from every sensor.',
      settings: {
        notifyPrefs: [
          { ...notifyPref, enabled: false },
        ],
      },
    },
  ])('warns: $expected', async ({ expected, ...overrides }) => {
    await renderPath('', overrides);

    await pressControl('switch', 'Away');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows no notice when everything is closed and alerts can arrive', async () => {
    await renderPath('');

    await pressControl('switch', 'Away');

    expect(requests).toContainEqual({ endpoint: 'GET /alerts/settings' });
    expect(screen.queryByText(/Before you go|cannot reach you/)).toBeNull();
  });
});

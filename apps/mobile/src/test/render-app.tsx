import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createApp } from '@/create-app';
import { changeSession } from '@/lib/session';
import { buildSnapshot, USER } from './fixtures';
import { mockResponse } from './mock-server';

/**
 * Renders the whole app as if `porchlight://<path>` had opened it.
 * `responses` maps endpoints such as `GET /events` to what `mockResponse` takes; `services` are added to `createApp`'s.
 */
export async function renderApp({ path = '', snapshot = buildSnapshot(), responses = {}, signedIn = true, services = {} } = {}) {
  const homes = snapshot.home
    ? [
        { id: snapshot.home.id, name: snapshot.home.name, role: snapshot.role },
      ]
    : [];
  for (const [endpoint, response] of Object.entries({
    'GET /home': snapshot,
    'GET /account': { user: USER, homes },
    ...responses,
  }))
    mockResponse(endpoint, response);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`porchlight://${path}`);
  changeSession({
    restored: false,
    token: null,
    account: null,
    homeId: null,
  });

  const tokenStore = {
    read: async () => (signedIn ? 'session-token' : null),
    write: jest.fn(),
    clear: jest.fn(),
  };
  const App = createApp({ serverUrl: 'https://porchlight.example', tokenStore, ...services });
  await render(<App />);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { tokenStore };
}

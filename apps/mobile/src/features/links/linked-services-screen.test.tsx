import { act, fireEvent, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { buildSnapshot } from '@/test/fixtures';
import { mockResponse, requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
}));

const LINK_URL = 'https://alexa.example/link';
const LINK = {
  homeId: buildSnapshot().home.id,
  service: 'alexa',
  linkedAt: '2027-03-01T12:00:00.000Z',
  status: 'linked',
};

function buildServices(alexaLink) {
  return {
    services: [
      { service: 'alexa', linkUrl: LINK_URL, link: alexaLink },
      { service: 'google', linkUrl: 'https://google.example/link', link: null },
      { service: 'ifttt', linkUrl: null, link: null },
    ],
  };
}

function renderScreen(alexaLink = null) {
  return renderApp({
    path: 'linked-services',
    responses: {
      'GET /links': buildServices(alexaLink),
    },
  });
}

it('shows the date of a link', async () => {
  await renderScreen(LINK);
  expect(await screen.findByText('Linked on 1 Mar 2027')).toBeOnTheScreen();
});

it('offers no Link button for a service that is not configured', async () => {
  await renderScreen();
  expect(await screen.findByText(/Not set up on this server/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Link IFTTT' })).toBeNull();
});

it('links through an auth session that returns to this screen', async () => {
  await renderScreen();
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => mockResponse('GET /links', buildServices(LINK)));
  await fireEvent.press(await screen.findByRole('button', { name: 'Link Alexa' }));
  expect(await screen.findByRole('button', { name: 'Unlink Alexa' })).toBeOnTheScreen();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(LINK_URL, 'porchlight://linked-services');
});

it('reports a browser that fails to open', async () => {
  await renderScreen();
  jest.mocked(openAuthSessionAsync).mockRejectedValue(new Error('No matching browser activity found'));
  await fireEvent.press(await screen.findByRole('button', { name: 'Link Alexa' }));
  expect(await screen.findByText('Could not open the browser')).toBeOnTheScreen();
});

it.each([
  ['Unlink', 1],
  ['Cancel', 0],
])('%s in the confirmation sheet sends %i unlink requests', async (buttonName, expectedCount) => {
  await renderScreen(LINK);
  mockResponse('DELETE /links/alexa', undefined, 204);
  await fireEvent.press(await screen.findByRole('button', { name: 'Unlink Alexa' }));
  await fireEvent.press(await screen.findByRole('button', { name: buttonName }));
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(requests.filter(request => request.endpoint === 'DELETE /links/alexa')).toHaveLength(expectedCount);
});

it('loads the list again on Retry', async () => {
  await renderApp({ path: 'linked-services' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockResponse('GET /links', buildServices(null));
  await fireEvent.press(retryButton);
  expect(await screen.findByRole('button', { name: 'Link Alexa' })).toBeOnTheScreen();
});

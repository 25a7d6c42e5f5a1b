import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { emitMessage, mockResponse } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

const lamp = buildDevice('light', { name: 'Lamp' });
const snapshot = buildSnapshot({
  devices: [lamp],
});

/** A higher `minute` is a newer event. */
function buildEvent(minute, overrides = {}) {
  return {
    id: `event-${minute}`,
    homeId: snapshot.home.id,
    deviceId: null,
    kind: 'state',
    source: 'app',
    topic: 'on',
    summary: `Event ${minute}`,
    actor: null,
    at: `2027-07-01T09:${minute}:00.000Z`,
    ...overrides,
  };
}

function buildPage(minutes, nextBefore = null) {
  return {
    events: minutes.map(minute => buildEvent(minute)),
    nextBefore,
  };
}

function flushRequests() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

async function renderActivity(response) {
  await renderApp({ path: 'activity', snapshot, responses: response && { 'GET /events': response } });
  await flushRequests();
}

async function pushEvent(event) {
  await act(() => emitMessage('event:new', event));
  await flushRequests();
}

/** Sorted, because the list recycles cells and so does not render them in visual order. */
function listSummaries() {
  return screen.queryAllByText(/^Event/).map(element => element.props.children).sort();
}

it('shows what happened, who did it, and when in the home\'s time zone', async () => {
  await renderActivity({
    events: [
      buildEvent(30, { actor: 'Owner' }),
    ],
    nextBefore: null,
  });

  for (const expected of [
    'Today',
    'Event 30',
    'Owner, in the app',
    '11:30',
  ])
    expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the empty state', async () => {
  await renderActivity(buildPage([]));

  expect(screen.getByText('No activity yet')).toBeOnTheScreen();
});

it('loads the feed on Retry after a failure', async () => {
  await renderActivity(undefined);
  mockResponse('GET /events', buildPage([30]));

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Event 30')).toBeOnTheScreen();
});

it('keeps an event that is pushed while the first page is in flight', async () => {
  let resolvePage;
  const pagePromise = new Promise(resolve => resolvePage = resolve);
  await renderActivity(() => pagePromise);

  await pushEvent(buildEvent(40));
  resolvePage(buildPage([30]));
  await flushRequests();

  expect(listSummaries()).toEqual(['Event 30', 'Event 40']);
});

it('replaces a loaded event with its pushed update', async () => {
  await renderActivity(buildPage([30]));

  await pushEvent(buildEvent(30, { summary: 'Event 30, updated' }));

  expect(listSummaries()).toEqual(['Event 30, updated']);
});

it('ignores a pushed event of another type than the filter', async () => {
  await renderActivity(buildPage([]));
  await fireEvent.press(screen.getByRole('radio', { name: 'Sensors' }));
  await flushRequests();

  await pushEvent(buildEvent(40, { kind: 'sensor' }));
  await pushEvent(buildEvent(50, { kind: 'voice' }));

  expect(listSummaries()).toEqual(['Event 40']);
});

it('refetches a device\'s history when a scene is activated', async () => {
  await renderActivity(buildPage([]));
  await fireEvent.press(screen.getByRole('button', { name: /All devices/ }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Lamp' }));
  await flushRequests();
  mockResponse('GET /events', buildPage([41]));

  await pushEvent(buildEvent(40, { topic: 'scene' }));

  expect(listSummaries()).toEqual(['Event 41']);
});

import { randomUUID } from 'node:crypto';
import { MINUTE } from '@porchlight/contract/limits';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { mockResponse, requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';

const lamp = buildDevice('light', { name: 'Lamp' });
const motionSensor = buildDevice('motion', { name: 'Landing' });
const outlets = ['Fan', 'Heater', 'Radio'].map(name => buildDevice('outlet', { name }));
const devices = [lamp, motionSensor, ...outlets];

function buildAutomation() {
  return {
    id: randomUUID(),
    homeId: lamp.homeId,
    action: 'on',
    targets: [lamp.id],
    sceneId: null,
    enabled: true,
    flag: null,
    lastRun: null,
  };
}

function buildTimer(overrides = {}) {
  return {
    ...buildAutomation(),
    kind: 'clock',
    time: '07:00',
    offsetMin: 0,
    days: [0, 1, 2, 3, 4, 5, 6],
    nextRun: null,
    ...overrides,
  };
}

function buildRule(overrides = {}) {
  return {
    ...buildAutomation(),
    sensorId: motionSensor.id,
    event: 'motion',
    noMotionMin: null,
    thenOffMin: null,
    windowStart: null,
    windowEnd: null,
    awayOnly: false,
    ...overrides,
  };
}

function renderScreen(path, snapshotOverrides = {}) {
  return renderApp({
    path,
    snapshot: buildSnapshot({ devices, ...snapshotOverrides }),
  });
}

async function saveAndGetRequestBody(endpoint) {
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
  return requests.find(request => request.endpoint === endpoint)?.body;
}

describe('list', () => {
  it('shows the empty state', async () => {
    await renderScreen('automations');
    expect(screen.getByText('Add your first automation')).toBeOnTheScreen();
  });

  it('has no tab for a member', async () => {
    await renderScreen('', { role: 'member' });
    expect(screen.getByRole('tab', { name: 'Scenes' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Automations' })).toBeNull();
  });

  it.each([
    {
      days: [0, 6],
      expected: 'At weekends at 07:00, switch on Lamp',
    },
    {
      days: [5],
      expected: 'On Fridays at 07:00, switch on Lamp',
    },
    {
      days: [0, 1, 3],
      expected: 'On Mon, Wed and Sun at 07:00, switch on Lamp',
    },
    { kind: 'sunrise', expected: 'Every day at sunrise, switch on Lamp' },
    { kind: 'sunset', offsetMin: 120, expected: 'Every day 2 h after sunset, switch on Lamp' },
    { kind: 'sunset', offsetMin: -75, expected: 'Every day 1 h 15 min before sunset, switch on Lamp' },
    {
      targets: outlets.map(({ id }) => id),
      expected: 'Every day at 07:00, switch on Fan, Heater and Radio',
    },
    {
      targets: [lamp, ...outlets].map(({ id }) => id),
      expected: 'Every day at 07:00, switch on Lamp, Fan and 2 more',
    },
  ])('describes a timer as "$expected"', async ({ expected, ...fields }) => {
    await renderScreen('automations', {
      timers: [
        buildTimer(fields),
      ],
    });
    expect(screen.getByRole('switch', { name: expected })).toBeChecked();
  });

  // The current time is 12:00 on 1 July 2027 in Amsterdam.
  it.each([
    { nextRun: '2027-07-01T21:59:00.000Z', expected: 'Next run today at 23:59' },
    { nextRun: '2027-07-01T22:07:00.000Z', expected: 'Next run tomorrow at 00:07' },
    { nextRun: '2027-07-26T05:00:00.000Z', expected: 'Next run on Mon 26 Jul at 07:00' },
    { nextRun: '2028-01-15T11:10:00.000Z', expected: 'Next run on 15 Jan 2028 at 12:10' },
    { lastRun: '2027-06-30T05:00:00.000Z', expected: 'Last ran yesterday at 07:00' },
  ])('shows the run status "$expected"', async ({ expected, ...fields }) => {
    await renderScreen('automations', {
      timers: [
        buildTimer(fields),
      ],
    });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('refetches a next run that has passed without a report from the hub', async () => {
    const timer = buildTimer({ time: '12:01', nextRun: '2027-07-01T10:01:00.000Z' });
    await renderScreen('automations', {
      timers: [timer],
    });
    const updatedTimer = { ...timer, nextRun: '2027-07-02T10:01:00.000Z' };
    mockResponse('GET /home', buildSnapshot({
      devices,
      timers: [updatedTimer],
    }));

    await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE));

    expect(await screen.findByText('Next run tomorrow at 12:01')).toBeOnTheScreen();
  });

  it('disables the switch of a flagged rule', async () => {
    await renderScreen('automations', {
      rules: [
        buildRule({ sensorId: null, enabled: false, flag: 'no sensor' }),
      ],
    });
    expect(screen.getByRole('switch', { name: 'When a deleted sensor detects motion, switch on Lamp' })).toBeDisabled();
  });
});

describe('timer editor', () => {
  it('lets a screen reader adjust the time', async () => {
    const timer = buildTimer();
    await renderScreen(`timer/${timer.id}`, {
      timers: [timer],
    });

    await fireEvent(screen.getByLabelText('Hour'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await saveAndGetRequestBody(`PATCH /timers/${timer.id}`)).toMatchObject({ time: '08:00' });
  });

  it('does not send a timer without targets', async () => {
    await renderScreen('timer');

    expect(await saveAndGetRequestBody('POST /timers')).toBeUndefined();
    expect(screen.getByText('Choose at least one light or outlet')).toBeOnTheScreen();
  });

  it('reports a timer that does not exist', async () => {
    await renderScreen(`timer/${randomUUID()}`);
    expect(screen.getByText('Timer not found')).toBeOnTheScreen();
  });
});

describe('rule editor', () => {
  it('shows the saved values', async () => {
    const rule = buildRule({
      event: 'noMotion',
      noMotionMin: 12,
      windowStart: '22:30',
      windowEnd: '06:00',
      awayOnly: true,
    });
    await renderScreen(`rule/${rule.id}`, {
      rules: [rule],
    });

    expect(screen.getByRole('radio', { name: 'Detects no motion for a while' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Only when Away' })).toBeChecked();
    expect(screen.getByText('12 min')).toBeOnTheScreen();
    expect(screen.getByText('22:30')).toBeOnTheScreen();
  });

  it('clears thenOffMin when the action becomes "off"', async () => {
    const rule = buildRule({ thenOffMin: 5 });
    await renderScreen(`rule/${rule.id}`, {
      rules: [rule],
    });

    await fireEvent.press(screen.getByRole('radio', { name: 'Switch off' }));

    expect(await saveAndGetRequestBody(`PATCH /rules/${rule.id}`)).toMatchObject({ action: 'off', thenOffMin: null });
  });
});

import { DAY, HOUR } from '@porchlight/contract/limits';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { renderApp } from '@/test/render-app';

const heater = buildDevice('outlet', {
  name: 'Heater',
  state: { watts: 1500 },
});
const { home, today } = buildSnapshot();

function buildIntervals(count, duration) {
  const getBoundary = index => new Date(Date.parse(today.end) - (count - index) * duration).toISOString();
  return Array.from({ length: count }, (_, index) => ({
    start: getBoundary(index),
    end: getBoundary(index + 1),
  }));
}

/** 1 kWh in the first hour of today, and 1 kWh in 20 hours on each day. */
function buildSummary() {
  const hours = buildIntervals(24, HOUR);
  const days = buildIntervals(30, DAY);
  const usage = {
    deviceId: heater.id,
    hours: hours.map((_, index) => (index === 0
      ? { kwh: 1, sampleCount: 1 }
      : null)),
    days: days.map(() => ({ kwh: 1, sampleCount: 20 })),
  };
  return {
    hours,
    days,
    outlets: [usage],
  };
}

async function renderPower(overrides = {}) {
  await renderApp({
    path: 'power',
    snapshot: buildSnapshot({
      devices: [heater],
      ...overrides,
    }),
    responses: {
      'GET /energy/summary': buildSummary(),
    },
  });
}

it.each([
  ['Today', 'Used today: 1 kWh'],
  ['7 days', 'Used in 7 days: 7 kWh'],
  ['30 days', 'Used in 30 days: 30 kWh'],
])('totals %s', async (period, expected) => {
  await renderPower();

  await fireEvent.press(screen.getByRole('radio', { name: period }));

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

it.each([
  [0.3, 'GBP', '£0.30'],
  [0, 'EUR', '€0.00'],
])('prices usage at a tariff of %d %s', async (tariffPerKwh, currency, expected) => {
  await renderPower({
    home: { ...home, tariffPerKwh, currency },
  });

  expect(await screen.findByLabelText(`Estimated cost: ${expected}`)).toBeOnTheScreen();
});

it('lets a screen reader step to a day and hear that hours are missing', async () => {
  await renderPower();
  await fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
  const chart = await screen.findByLabelText('Energy used each day');
  await fireEvent(chart, 'layout', {
    nativeEvent: {
      layout: { width: 280 },
    },
  });

  await fireEvent(chart, 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(chart).toHaveAccessibilityValue({ text: 'Wed 30 Jun, 4 hours missing: 1 kWh' });
});

it('leaves an offline outlet out of the live total', async () => {
  await renderPower({
    devices: [
      heater,
      buildDevice('outlet', {
        state: { watts: 40 },
      }),
      buildDevice('outlet', {
        online: false,
        state: { watts: 900 },
      }),
    ],
  });

  expect(screen.getByText('1,540 W')).toBeOnTheScreen();
});

it('shows the empty state when no outlet measures power', async () => {
  await renderPower({
    devices: [
      buildDevice('outlet', {
        capabilities: ['onoff'],
      }),
    ],
  });

  expect(screen.getByText('Nothing measures power yet')).toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';
import { act, renderHook } from '@testing-library/react-native';
import { useDevice } from '@/stores/use-device';
import { buildDevice, buildSnapshot } from '@/test/fixtures';
import { emitMessage, requests } from '@/test/mock-server';
import { renderApp } from '@/test/render-app';
import { sendSetting } from './send';

const DEVICE_LATENCY_MS = 120;
const VALUE_INTERVAL_MS = 10;
const DRAGGED_KELVINS = Array.from({ length: 200 }, (_, index) => 2710 + index * 10);
const lamp = buildDevice('light');

function acceptCommand({ body: { cluster, value } }) {
  const update = {
    id: randomUUID(),
    error: null,
    failedDeviceIds: [],
  };
  setTimeout(() => {
    const attr = cluster === 'ct'
      ? 'ctKelvin'
      : 'on';
    emitMessage('report', {
      deviceId: lamp.id,
      ieee: lamp.zigbeeIeee,
      endpoint: 1,
      attr,
      value,
      ts: lamp.createdAt,
      source: 'app',
    });
    emitMessage('command:update', { ...update, status: 'done' });
  }, DEVICE_LATENCY_MS);
  return {
    ...update,
    status: 'pending',
    hubId: null,
    deviceId: lamp.id,
    sceneId: null,
    payload: { cluster, value },
    source: 'app',
    createdAt: lamp.createdAt,
  };
}

function getSentValues() {
  return requests.filter(({ endpoint }) => endpoint === 'POST /commands').map(({ body }) => body.value);
}

async function dragSlider(afterEachValue = () => {}) {
  for (const value of DRAGGED_KELVINS) {
    await act(async () => {
      void sendSetting(lamp, { cluster: 'ct', value });
      await jest.advanceTimersByTimeAsync(VALUE_INTERVAL_MS);
    });
    afterEachValue();
  }
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => renderApp({
  snapshot: buildSnapshot({
    devices: [lamp],
  }),
  responses: { 'POST /commands': acceptCommand },
}));

it('coalesces 200 slider values in 2 s into at most 10 commands, ending with the last value', async () => {
  await dragSlider();
  expect(getSentValues().length).toBeGreaterThanOrEqual(8);
  expect(getSentValues().length).toBeLessThanOrEqual(10);
  expect(getSentValues().at(-1)).toBe(DRAGGED_KELVINS.at(-1));
});

it('shows the latest slider value while reports of earlier values arrive', async () => {
  const { result } = await renderHook(() => useDevice(lamp.id));
  const displayedKelvins = [];
  await dragSlider(() => displayedKelvins.push(result.current.state.ctKelvin));
  expect(displayedKelvins).toEqual(DRAGGED_KELVINS);
});

it('sends every toggle, in order', async () => {
  await act(async () => {
    for (const value of [false, true, false])
      void sendSetting(lamp, { cluster: 'onoff', value });
    await jest.advanceTimersByTimeAsync(1000);
  });
  expect(getSentValues()).toEqual([false, true, false]);
});

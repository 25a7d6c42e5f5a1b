import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSlots } from '../sending/slots';

/** Addresses that start with "dead" count as unresponsive. */
function createScheduler(slotCount) {
  const slots = createSlots(slotCount, ieee => ieee.startsWith('dead'));
  const running = [];
  const started = [];
  return {
    running,
    started,
    addRequest(ieee, background = false) {
      void slots.run({ ieee, background }, () => new Promise((resolve) => {
        started.push(ieee);
        running.push({ ieee, resolve });
      }));
    },
    async completeRequest(index = 0) {
      running.splice(index, 1)[0].resolve();
      await setImmediate();
    },
  };
}

it('starts a command before background requests that were queued earlier', async () => {
  const scheduler = createScheduler(2);
  scheduler.addRequest('a');
  scheduler.addRequest('b');
  scheduler.addRequest('read', true);
  scheduler.addRequest('command');
  await scheduler.completeRequest();
  expect(scheduler.started).toEqual(['a', 'b', 'command']);
});

it.each([2, 8, 16])('reserves one of %i slots for commands to responsive devices', (slotCount) => {
  const scheduler = createScheduler(slotCount);
  for (let index = 0; index < 30; index++) {
    scheduler.addRequest(`dead ${index}`);
    scheduler.addRequest(`ping ${index}`, true);
  }
  scheduler.addRequest('responsive');
  expect(scheduler.started.at(-1)).toBe('responsive');
});

it('runs every request without exceeding the slot count or one request per node', async () => {
  const requestLists = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c', 'd', 'dead e', 'dead f'), fc.boolean()), { maxLength: 25 });
  await fc.assert(fc.asyncProperty(fc.constantFrom(2, 8), requestLists, fc.nat(), async (slotCount, requests, completionIndex) => {
    const scheduler = createScheduler(slotCount);
    requests.forEach(request => scheduler.addRequest(...request));
    while (scheduler.running.length > 0) {
      expect(scheduler.running.length).toBeLessThanOrEqual(slotCount);
      expect(new Set(scheduler.running.map(({ ieee }) => ieee)).size).toBe(scheduler.running.length);
      await scheduler.completeRequest(completionIndex % scheduler.running.length);
    }
    expect(scheduler.started).toHaveLength(requests.length);
  }), { seed: 16 });
});

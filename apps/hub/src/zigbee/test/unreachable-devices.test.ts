import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startRadioFixture } from './fixture';

let fixture;

beforeAll(async () => {
  fixture = await startRadioFixture({ slots: 16 });
});
afterAll(() => fixture.close());

it('retries a command whose frame was lost', async () => {
  const [plug] = await fixture.pairDevices('ikeaOutlet');
  fixture.house.faults.drop = true;
  const command = fixture.send(plug, { on: true });
  await expect.poll(() => fixture.getSentFrames(plug, 'on')).not.toEqual([]);
  fixture.house.faults.drop = false;
  await command;
  expect(plug.state.on).toBe(true);
});

it('completes a command within a 5 s timeout behind an unanswered ping to the same device', async () => {
  const [plug] = await fixture.pairDevices('ikeaOutlet');
  plug.setPower(false);
  fixture.frames.length = 0;
  void fixture.radio.ping(plug.ieee);
  await expect.poll(() => fixture.getSentFrames(plug, 'read')).not.toEqual([]);
  plug.setPower(true);
  await fixture.send(plug, { on: true }, 5000);
  expect(plug.state.on).toBe(true);
});

it.each([12, 60])('leaves an outlet off that returns %i s after a command with a 10 s timeout', async (returnSeconds) => {
  const [plug] = await fixture.pairDevices('outlet');
  plug.setPower(false);
  const results = Promise.allSettled([
    fixture.send(plug, { on: true }),
    fixture.send(plug, { on: true }),
  ]);
  await expect.poll(() => fixture.getSentFrames(plug, 'on')).not.toEqual([]);
  await fixture.clock.advance(returnSeconds * 1000);
  expect(await results).toMatchObject([
    { status: 'rejected' },
    { status: 'rejected' },
  ]);

  plug.setPower(true);
  await fixture.waitUntilIdle(plug);
  expect(plug.state.on).toBe(false);
});

describe('with 16 of 20 bulbs newly unpowered', () => {
  let unpoweredBulbs;
  let poweredBulbs;

  beforeAll(async () => {
    const bulbs = await fixture.pairDevices(...Array.from({ length: 20 }).fill('ikeaBulb'));
    unpoweredBulbs = bulbs.slice(0, 16);
    poweredBulbs = bulbs.slice(16);
    unpoweredBulbs.forEach(bulb => bulb.setPower(false));
  });

  it('switches the other 4 within a 5 s timeout the first time', async () => {
    void Promise.allSettled(unpoweredBulbs.map(bulb => fixture.send(bulb, { on: true })));
    await Promise.all(poweredBulbs.map(bulb => fixture.send(bulb, { on: true }, 5000)));
    expect(poweredBulbs.map(bulb => bulb.state.on)).toEqual([true, true, true, true]);
  });

  it('sends to the other 4 without waiting for a slot from then on', async () => {
    // A second frame shows that the first one timed out.
    await expect.poll(() => unpoweredBulbs.filter(bulb => fixture.getSentFrames(bulb, 'on').length > 1).length).toBeGreaterThanOrEqual(8);
    fixture.frames.length = 0;
    void Promise.allSettled(unpoweredBulbs.map(bulb => fixture.send(bulb, { on: false })));
    await Promise.all(poweredBulbs.map(bulb => fixture.send(bulb, { on: false })));
    const framesToUnpoweredBulbs = fixture.frames.filter(frame => unpoweredBulbs.some(({ ieee }) => ieee === frame.ieee));
    expect(framesToUnpoweredBulbs.length).toBeLessThanOrEqual(8);
  });
});

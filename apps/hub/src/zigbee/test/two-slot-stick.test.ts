import { expect, it, onTestFinished } from 'vitest';
import { startRadioFixture } from './fixture';

it('gives unresponsive bulbs only one of two slots', async () => {
  const fixture = await startRadioFixture({ slots: 2 });
  onTestFinished(fixture.close);
  // Skips the read-back that follows every start.
  await fixture.clock.advance(2000);
  const [poweredBulb, ...unpoweredBulbs] = await fixture.pairDevices('ikeaBulb', 'ikeaBulb', 'ikeaBulb');
  const countUnansweredFrames = () => unpoweredBulbs.flatMap(bulb => fixture.getSentFrames(bulb, 'on')).length;
  unpoweredBulbs.forEach(bulb => bulb.setPower(false));
  void Promise.allSettled(unpoweredBulbs.map(bulb => fixture.send(bulb, { on: true })));
  // Both first frames have timed out, and one retry is in flight.
  await expect.poll(countUnansweredFrames).toBe(3);

  await fixture.send(poweredBulb, { on: true });
  expect(countUnansweredFrames()).toBe(3);
});

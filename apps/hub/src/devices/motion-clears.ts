import type { HubContext } from '../context';
import type { Device } from './registry';
import { SECOND } from '@porchlight/contract/limits';
import { createCountdowns } from '../automations/countdowns';
import { BY_SENSOR, report } from './report';

// Such sensors are blind for up to a minute after each pulse.
const PULSE = 90 * SECOND;

/** Supplies the clear that will not come: from a sensor that only pulses, or one that died while it saw motion. */
export function supplyMotionClears(context: HubContext): void {
  const { devices, events } = context;

  function clear(sensor: Device | undefined): void {
    if (!sensor?.state.motion)
      return;
    events.emit('sensed', sensor, 'clear');
    report(context, sensor, {
      reading: { attr: 'motion', value: false },
      origin: BY_SENSOR,
    });
  }

  const pulses = createCountdowns(context, 'pulses', key => clear(devices.byKey.get(key)));
  events.on('sensed', (sensor, what) => what === 'motion' && sensor.node.pulses && pulses.start(sensor.key, PULSE));
  events.on('offline', clear);
}

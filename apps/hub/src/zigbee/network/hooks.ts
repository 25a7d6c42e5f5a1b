// The converters keep timers, polls and makers' handshakes going through these events.
import type { Models } from 'zigbee-herdsman';
import type { OnEvent } from 'zigbee-herdsman-converters';
import type { Node } from '../nodes/node';
import type { Session } from './session';
import { onEvent } from 'zigbee-herdsman-converters';
import { CONVERTER_OPTIONS, remap } from '../nodes/node';
import { inBackground } from './session';

type Happening
  = | { type: 'start' | 'stop' | 'deviceJoined' | 'deviceAnnounce' | 'deviceNetworkAddressChanged' }
    | { type: 'deviceInterview'; status: 'started' | 'successful' | 'failed' };

/** Until its interview is over, a device has no definition and only the global hook hears of it. */
export async function runHooks(session: Session, subject: Node | Models.Device, happening: Happening): Promise<void> {
  const [node, device] = 'definition' in subject
    ? [
        subject,
        inBackground(session, subject),
      ]
    : [undefined, subject];
  const data = {
    device,
    state: node?.state ?? {},
    options: CONVERTER_OPTIONS,
    deviceExposesChanged: () => node && remap(node),
  };
  let event: OnEvent.Event;
  if (happening.type === 'deviceInterview') {
    event = {
      type: happening.type,
      data: { ...data, status: happening.status },
    };
  }
  else if (happening.type === 'stop') {
    event = {
      type: happening.type,
      data: { ieeeAddr: device.ieeeAddr },
    };
  }
  else {
    event = { type: happening.type, data };
  }
  try {
    await Promise.all([
      onEvent(event),
      node?.definition.onEvent?.(event),
    ]);
  }
  catch (err) {
    session.log.info({ err, ieee: device.ieeeAddr, event: event.type }, 'A converter\'s hook failed');
  }
}

import type { Reading } from '@porchlight/contract/reports';
import type { RadioListener } from '@porchlight/hub/radio';
import type { VirtualDevice } from '../house/device';

export type ReplayedReport = Reading & { ieee: string; endpoint?: number; ts?: string | number };

/** Makes the report true of the device, and hands it to the hub past the radio, which could not carry its time. */
export function replayReport(report: ReplayedReport, device: VirtualDevice, listener: RadioListener): void {
  const { ieee, endpoint = device.endpoint, ts, ...reading } = report;
  if (reading.attr === 'online')
    device.powered = reading.value;
  else if (reading.attr in device.stateOf(endpoint))
    device.setQuietly({ [reading.attr]: reading.value }, endpoint);

  if (device.network !== 'joined')
    return;
  if (device.powered)
    listener.heard(ieee);
  listener.readings({ ieee, endpoint }, [reading], ts === undefined
    ? undefined
    : new Date(ts).getTime());
}

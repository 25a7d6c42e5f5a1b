import { HOUR } from '@porchlight/contract/limits';

// More than a 63 A circuit carries, plus the step of the coarsest meters.
const MOST_KW = 15;
const COARSEST_STEP_KWH = 1;

type MeterReading = { kwh: number; at: number };

/** `doubted` does not follow from `believed`. It was a reset if the meter counts on from there, and otherwise a glitch. */
export type Meter = { believed: MeterReading; doubted?: MeterReading };
export type Usage = { from: number; to: number; kwh: number };

function usageBetween(earlier: MeterReading | undefined, later: MeterReading): Usage | undefined {
  if (!earlier || later.at < earlier.at)
    return undefined;
  const kwh = later.kwh - earlier.kwh;
  const possible = kwh >= 0 && kwh <= COARSEST_STEP_KWH + MOST_KW * (later.at - earlier.at) / HOUR;
  return possible
    ? { from: earlier.at, to: later.at, kwh }
    : undefined;
}

/** Takes in a device's running total. Resets and impossible jumps give no usage. */
export function advanceMeter(meter: Meter | undefined, reading: MeterReading): { meter: Meter; usage?: Usage } {
  if (!meter || reading.at < meter.believed.at) {
    return {
      meter: { believed: reading },
    };
  }
  const sinceBelieved = usageBetween(meter.believed, reading);
  const sinceDoubted = usageBetween(meter.doubted, reading);
  const followsDoubted = sinceDoubted && (!sinceBelieved || sinceDoubted.kwh < sinceBelieved.kwh);
  const usage = followsDoubted ? sinceDoubted : sinceBelieved;
  return !usage || (followsDoubted && usage.kwh === 0)
    ? {
        meter: { believed: meter.believed, doubted: reading },
      }
    : {
        meter: { believed: reading },
        usage,
      };
}

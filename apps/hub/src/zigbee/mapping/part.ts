import type { Traits } from '@porchlight/contract/devices';
import type { PowerOn } from '@porchlight/contract/values';
import type { Range } from './units';

/** One exposed value. Converters take it under `key` and give it under `property`. */
export type Field = {
  key: string;
  property: string;
  endpointName: string | undefined;
  readable: boolean;
};

/** A field with the device's own word for each of our values. */
export type Choice<Value> = Field & { words: Map<unknown, Value> };

/** What the home sees as one device: a lamp, one socket of two, a sensor or a remote. */
export type Part = {
  /** In its address. It is `endpointId`, plus 256 for each earlier part on that same Zigbee endpoint. */
  endpoint: number;
  endpointId: number;
  traits: Traits;
  fields: {
    on?: Choice<boolean>;
    level?: Field;
    color?: Field;
    white?: Field & { mireds: Range };
    powerOn?: Choice<PowerOn>;
    watts?: Field;
    meterKwh?: Field;
    contactOpen?: Choice<boolean>;
    motion?: Choice<boolean>;
    battery?: Field;
    press?: Field;
  };
};

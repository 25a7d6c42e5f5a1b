import type { PowerOn } from '@porchlight/contract/values';
import type { Expose } from 'zigbee-herdsman-converters';
import type { Choice, Field } from './part';
import { access, Binary, Enum, Numeric } from 'zigbee-herdsman-converters';

const POWER_ON_NAME = /^(?:power_on_behavior|power_outage_memory|relay_status|(?:relay_)?power_on_state|start_?up_on_off)$/;
const POWER_ON_WORDS: Record<string, PowerOn> = {
  on: 'on',
  power_on: 'on',
  off: 'off',
  power_off: 'off',
  previous: 'previous',
  restore: 'previous',
  memory: 'previous',
  restart_memory: 'previous',
  last_state: 'previous',
};
const NOBODY = /^(?:none|absence|clear|disabled)$/i;

function fieldOf(expose: Expose): Field {
  return {
    key: expose.name,
    property: expose.property ?? expose.name,
    endpointName: expose.endpoint,
    readable: Boolean(expose.access & access.GET),
  };
}

export function findField(exposes: Expose[], ...names: string[]): Field | undefined {
  const expose = exposes.find(({ name }) => names.includes(name));
  return expose && fieldOf(expose);
}

export function findMeasure(exposes: Expose[], unit: string, names: string[]): Field | undefined {
  return findField(exposes.filter(expose => expose instanceof Numeric && (expose.unit ?? unit) === unit), ...names);
}

export function findFlag(exposes: Expose[], ...names: string[]): Choice<boolean> | undefined {
  const flag = exposes.filter(expose => expose instanceof Binary).find(({ name }) => names.includes(name));
  return flag && {
    ...fieldOf(flag),
    words: new Map([
      [flag.value_on, true],
      [flag.value_off, false],
    ]),
  };
}

/** The converters publish `contact: true` for a closed contact. Definitions disagree on `value_on`, so it is not used. */
export function findContactOpen(exposes: Expose[]): Choice<boolean> | undefined {
  const contact = findFlag(exposes, 'contact', 'contact_alarm_1');
  return contact && {
    ...contact,
    words: new Map([
      ...contact.words.keys(),
    ].map(value => [value, value === false || value === 'OFF'])),
  };
}

export function findMotion(exposes: Expose[]): Choice<boolean> | undefined {
  const flag = findFlag(exposes, 'presence') ?? findFlag(exposes, 'occupancy', 'occupancy_alarm_1', 'occupancy_or');
  // Some radars tell what kind of presence they see, and have no flag.
  const kinds = exposes
    .filter(expose => expose instanceof Enum)
    .find(({ name, values }) => /^(?:presence_)?state$/.test(name) && values.some(word => /^presence$/i.test(String(word))));
  return flag ?? (kinds && {
    ...fieldOf(kinds),
    words: new Map(kinds.values.map(word => [word, !NOBODY.test(String(word))])),
  });
}

export function findPowerOn(exposes: Expose[]): Choice<PowerOn> | undefined {
  const setting = exposes.find(expose => POWER_ON_NAME.test(expose.name) && expose.access & access.SET);
  if (setting instanceof Binary) {
    return {
      ...fieldOf(setting),
      words: new Map([
        [setting.value_off, 'off'],
        [setting.value_on, 'previous'],
      ]),
    };
  }
  if (!(setting instanceof Enum))
    return undefined;
  const words = setting.values.flatMap((word) => {
    const meaning = POWER_ON_WORDS[String(word).toLowerCase()];
    return meaning
      ? [
          [word, meaning] as const,
        ]
      : [];
  });
  return {
    ...fieldOf(setting),
    words: new Map(words),
  };
}

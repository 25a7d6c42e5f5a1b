import type { Reading } from '@porchlight/contract/reports';
import type { Change } from '../../radio';
import type { Field, Part } from './part';
import type { Color } from './units';
import { clamp, colorFromXy, findMiredForXy, kelvinFromMired, levelFromRaw, looksLike, miredFromKelvin, wholeColor } from './units';

/** Values under the converters' property names. */
export type Values = Record<string, unknown>;

type Context = {
  /** All that is known of the node, these values included. */
  state: Values;
  /** The last colour or white that the part took from us. */
  asked: Change | undefined;
};

function finite(value: unknown): value is number {
  return Number.isFinite(value);
}

function numberIn(values: Values, field: Field | undefined): number | undefined {
  const value = field && values[field.property];
  return finite(value)
    ? value
    : undefined;
}

export function modeProperty({ endpointName }: Field): string {
  return endpointName
    ? `color_mode_${endpointName}`
    : 'color_mode';
}

function colorIn(state: Values, field: Field): Color | undefined {
  const { x, y, h, s, hue = h, saturation = s } = (state[field.property] ?? {}) as Values;
  const fromXy = finite(x) && finite(y) && y > 0
    ? colorFromXy(x, y)
    : undefined;
  const fromHue = finite(hue) && finite(saturation)
    ? wholeColor(hue, saturation)
    : undefined;
  return state[modeProperty(field)] === 'xy'
    ? fromXy ?? fromHue
    : fromHue ?? fromXy;
}

/** Bulbs report colour and white alike without saying which they show. If that may have changed, only a read tells. */
export function leavesModeOpen({ fields: { color, white } }: Part, values: Values, state: Values): boolean {
  if (!color?.readable || modeProperty(color) in values)
    return false;
  const { x, y, hue, saturation } = (values[color.property] ?? {}) as Values;
  const given = Object.entries({
    color_temp: numberIn(values, white),
    xy: x ?? y,
    hs: hue ?? saturation,
  });
  return given.some(([mode, value]) => value !== undefined && mode !== state[modeProperty(color)]);
}

/** The stored mode is reliable only for a bulb whose mode can be read back. */
function getColorMode(color: Field, values: Values, state: Values): unknown {
  return (color.readable ? state : values)[modeProperty(color)];
}

/** Returns the white that `values` report, in mired: a colour temperature, or the xy point of one. */
function getReportedMired({ fields: { color, white } }: Part, values: Values, { state, asked }: Context): number | undefined {
  const mode = color && getColorMode(color, values, state);
  if (!color || (mode ?? 'color_temp') === 'color_temp')
    return numberIn(values, white);
  const { x, y } = (state[color.property] ?? {}) as Values;
  if (white && mode === 'xy' && color.property in values && !asked?.color && finite(x) && finite(y))
    return findMiredForXy(x, y, asked?.ctKelvin && miredFromKelvin(asked.ctKelvin, white.mireds));
}

/** A bulb's rounding of what we asked for reads as what we asked for, so that no control moves under a finger. */
function lookReadings(part: Part, values: Values, { state, asked }: Context): Reading[] {
  const { color, white } = part.fields;
  if (leavesModeOpen(part, values, state))
    return [];
  const mired = getReportedMired(part, values, { state, asked });
  if (white && mired) {
    const kelvin = asked?.ctKelvin && part.traits.ctRange && miredFromKelvin(asked.ctKelvin, white.mireds) === mired
      ? clamp(asked.ctKelvin, part.traits.ctRange)
      : kelvinFromMired(mired);
    return [
      { attr: 'ctKelvin', value: kelvin },
    ];
  }
  const mode = color && getColorMode(color, values, state);
  const shown = color && color.property in values && !(white && mode === 'color_temp') && colorIn(state, color);
  if (!shown)
    return [];
  const { hue, sat } = asked?.color && looksLike(asked.color, shown)
    ? asked.color
    : shown;
  return [
    { attr: 'hue', value: hue },
    { attr: 'sat', value: sat },
  ];
}

export function toReadings(part: Part, values: Values, context: Context): Reading[] {
  const { fields } = part;
  const readings: Reading[] = [];
  for (const attr of ['on', 'contactOpen', 'motion'] as const) {
    const value = fields[attr]?.words.get(values[fields[attr].property]);
    if (value !== undefined)
      readings.push({ attr, value });
  }
  const raw = numberIn(values, fields.level);
  if (raw) {
    readings.push({
      attr: 'level',
      value: levelFromRaw(raw),
    });
  }
  if (fields.color ?? fields.white)
    readings.push(...lookReadings(part, values, context));
  for (const attr of ['watts', 'meterKwh'] as const) {
    const value = numberIn(values, fields[attr]);
    if (value !== undefined)
      readings.push({ attr, value });
  }
  const powerOn = fields.powerOn?.words.get(values[fields.powerOn.property]);
  if (powerOn)
    readings.push({ attr: 'powerOn', value: powerOn });
  const battery = numberIn(values, fields.battery);
  if (battery !== undefined) {
    readings.push({
      attr: 'battery',
      value: clamp(Math.round(battery), { min: 0, max: 100 }),
    });
  }
  const press = fields.press && String(values[fields.press.property] ?? '');
  if (press)
    readings.push({ attr: 'press', value: press });
  return readings;
}

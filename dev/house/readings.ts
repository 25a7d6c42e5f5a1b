import type { Reading } from '@porchlight/contract/reports';
import type { TrueState } from './device';
import { readingSchema } from '@porchlight/contract/reports';
import { clampKelvin } from '@porchlight/domain/device-state';

/** A true state as the contract would put it: whole numbers, within its ranges. */
export function rounded(state: TrueState): TrueState {
  const { level, hue, sat, ctKelvin, meterKwh } = state;
  return {
    ...state,
    ...(typeof level === 'number' && {
      level: Math.max(1, Math.round(level)),
    }),
    ...(typeof hue === 'number' && { hue: Math.round(hue) % 360 }),
    ...(typeof sat === 'number' && {
      sat: Math.round(sat),
    }),
    ...(typeof ctKelvin === 'number' && {
      ctKelvin: clampKelvin(ctKelvin, null),
    }),
    ...(typeof meterKwh === 'number' && {
      meterKwh: Number(meterKwh.toFixed(6)),
    }),
  };
}

export function readingsOf(state: TrueState): Reading[] {
  return Object.entries(rounded(state))
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([attr, value]) => readingSchema.parse({ attr, value }));
}

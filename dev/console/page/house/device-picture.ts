import type { DeviceView } from '../../views';
import { KELVIN } from '@porchlight/contract/limits';
import { html, svg } from 'lit-html';
import { keyed } from 'lit-html/directives/keyed.js';

const PLAIN_WHITE = 2700;

const DRAWINGS = {
  light: svg`<path class="lit" d="M18 33c0-5-6-7-6-16a12 12 0 0 1 24 0c0 9-6 11-6 16z"/><path d="M19 38h10M21 43h6"/>`,
  outlet: svg`<rect x="6" y="6" width="36" height="36" rx="10"/><circle class="lit" cx="24" cy="24" r="11"/><circle cx="20" cy="24" r="1"/><circle cx="28" cy="24" r="1"/>`,
  motion: svg`<circle class="lit" cx="24" cy="17" r="10"/><circle cx="24" cy="17" r="3"/><path d="M15 32q9 6 18 0M10 38q14 9 28 0"/>`,
  contact: svg`<rect class="lit" x="10" y="6" width="17" height="36" rx="5"/><rect x="32" y="14" width="7" height="20" rx="3"/><path d="M18.5 33v2"/>`,
  remote: svg`<rect x="13" y="4" width="22" height="40" rx="7"/><path d="M24 11v7M13 24h22"/><circle cx="24" cy="34" r="3.5"/>`,
  lock: svg`<rect x="10" y="21" width="28" height="21" rx="5"/><path d="M16 21v-6a8 8 0 0 1 16 0v6M24 29v5"/>`,
};

/** The CSS colour that the device gives off. */
export function glowOf({ type, powered, state }: DeviceView): string {
  if (!powered || !(state.on ?? state.motion ?? state.contactOpen))
    return 'transparent';
  if (type !== 'light')
    return 'var(--accent)';
  const coolness = ((state.ctKelvin ?? PLAIN_WHITE) - KELVIN.min) / (KELVIN.max - KELVIN.min);
  const colour = typeof state.hue === 'number'
    ? `hsl(${state.hue} 100% ${100 - (state.sat ?? 100) * 0.45}%)`
    : `color-mix(in oklab, #bfe6ff ${coolness * 100}%, #ffb52e)`;
  return `color-mix(in srgb, ${colour} ${35 + (state.level ?? 100) * 0.65}%, transparent)`;
}

export function devicePicture({ type, blinks }: DeviceView) {
  // A new element for each blink plays the animation again.
  return keyed(blinks, html`<svg viewBox="0 0 48 48" aria-hidden="true" class=${blinks > 0
    ? 'blinking'
    : ''}>${DRAWINGS[type]}</svg>`);
}

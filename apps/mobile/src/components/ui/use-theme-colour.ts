import { useCSSVariable, useUniwind } from 'uniwind';

/** A pastel ground with a darker ink of the same hue. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'voice' | 'neutral';

export type ColourToken
  = | 'ground' | 'card' | 'glass' | 'field' | 'wash' | 'line' | 'outline' | 'skeleton' | 'scrim'
    | 'ink' | 'on-ink' | 'muted' | 'on-accent' | 'accent-ink' | 'glow' | 'glow-sky'
    | Exclude<Tone, 'neutral'> | `${Exclude<Tone, 'neutral'>}-soft`;

export const TONES = {
  accent: { ground: 'bg-accent-soft', text: 'text-accent-ink', ink: 'accent-ink' },
  success: { ground: 'bg-success-soft', text: 'text-success', ink: 'success' },
  warning: { ground: 'bg-warning-soft', text: 'text-warning', ink: 'warning' },
  danger: { ground: 'bg-danger-soft', text: 'text-danger', ink: 'danger' },
  info: { ground: 'bg-info-soft', text: 'text-info', ink: 'info' },
  voice: { ground: 'bg-voice-soft', text: 'text-voice', ink: 'voice' },
  neutral: { ground: 'bg-field', text: 'text-muted', ink: 'muted' },
} as const satisfies Record<Tone, { ground: string; text: string; ink: ColourToken }>;

/** A token's value, for what takes no class: SVG, Skia and icons. */
export function useThemeColour(token: ColourToken): string {
  return String(useCSSVariable(`--color-${token}`));
}

export function useIsDark(): boolean {
  return useUniwind().theme === 'dark';
}

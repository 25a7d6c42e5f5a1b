/** What the pictured things are made of. A material looks the same in both themes. */
export const PAINT = {
  plastic: '#f8fafc',
  plasticShade: '#e2e8f0',
  edge: '#b6c0cd',
  metal: '#8d99a8',
  dark: '#334155',
  iron: '#18181b',
  ironLight: '#52525b',
  lime: '#a3e635',
  limeLight: '#ecfccb',
  amber: '#f59e0b',
  dusk: '#2a2140',
  night: '#09090b',
} as const;

// Points are relative to the wheel's centre. Hue 0 lies on the positive x axis and increases clockwise.
import type { Colour } from '@/components/art/light-colour';

type Point = { x: number; y: number };

/** Saturation is 0 at the centre, and 100 at `radius` and beyond. */
export function convertPointToColour({ x, y }: Point, radius: number): Colour {
  return {
    hue: Math.round(Math.atan2(y, x) * 180 / Math.PI + 360) % 360,
    sat: Math.min(100, Math.round(Math.hypot(x, y) / radius * 100)),
  };
}

export function convertColourToPoint({ hue, sat }: Colour, radius: number): Point {
  const angle = hue * Math.PI / 180;
  const distance = radius * sat / 100;
  return { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance };
}

// Red is at three o'clock, hues run clockwise, and white is in the middle. Points are measured from the wheel's centre.
import type { Colour } from '@/components/art/light-colour';

type Point = { x: number; y: number };

export function colourAt({ x, y }: Point, radius: number): Colour {
  return {
    hue: Math.round(Math.atan2(y, x) * 180 / Math.PI + 360) % 360,
    sat: Math.min(100, Math.round(Math.hypot(x, y) / radius * 100)),
  };
}

export function pointOf({ hue, sat }: Colour, radius: number): Point {
  const angle = hue * Math.PI / 180;
  const distance = radius * sat / 100;
  return { x: Math.cos(angle) * distance, y: Math.sin(angle) * distance };
}

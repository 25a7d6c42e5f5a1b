export type Point = { x: number; y: number };

export type ChartGeometry = {
  /** One for each value, centred in its slot. Null for a gap. */
  points: (Point | null)[];
  slotWidth: number;
  /** From zero upwards. */
  ticks: { value: number; y: number }[];
  /** SVG path data, with one subpath for each run of values between gaps. */
  linePath: string;
  areaPath: string;
};

/** Keeps markers at zero and at the top tick inside the canvas. */
export const PLOT_INSET = 8;
const MAX_STEP_COUNT = 4;
const MIN_AXIS_MAXIMUM = 0.004;
const NO_USAGE_AXIS_MAXIMUM = 1;

/** Multiples of 1, 2 or 5 times a power of ten, from zero to at least `maxValue`. */
function getTickValues(maxValue: number): number[] {
  // Rounding drops floating-point noise, which would add a step above a sum such as 0.1 + 0.2.
  const axisMaximum = Number(Math.max(maxValue, MIN_AXIS_MAXIMUM).toPrecision(9));
  const minStep = axisMaximum / MAX_STEP_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(axisMaximum / step) + 1 }, (_, index) => index * step);
}

export function buildChartGeometry(values: (number | null)[], width: number, height: number): ChartGeometry {
  const tickValues = getTickValues(Math.max(...values.map(value => value ?? 0)) || NO_USAGE_AXIS_MAXIMUM);
  const baseline = height - PLOT_INSET;
  const getY = (value: number) => baseline - value / Math.max(...tickValues) * (height - 2 * PLOT_INSET);
  const slotWidth = width / values.length;
  const points = values.map((value, index) => (value === null
    ? null
    : {
        x: (index + 0.5) * slotWidth,
        y: getY(value),
      }));

  let linePath = '';
  let areaPath = '';
  for (const [index, point] of points.entries()) {
    if (!point)
      continue;
    const startsRun = !points[index - 1];
    const endsRun = !points[index + 1];
    linePath += `${startsRun ? 'M' : 'L'}${point.x} ${point.y}`;
    if (startsRun)
      areaPath += `M${point.x} ${baseline}`;
    areaPath += `L${point.x} ${point.y}`;
    if (endsRun)
      areaPath += `L${point.x} ${baseline}Z`;
  }
  return {
    points,
    slotWidth,
    ticks: tickValues.map(value => ({
      value,
      y: getY(value),
    })),
    linePath,
    areaPath,
  };
}

import fc from 'fast-check';
import { buildChartGeometry } from './chart-geometry';

it('breaks the line at a gap but not at zero', () => {
  const { linePath } = buildChartGeometry([1, 0, 1, null, 1, 1], 60, 116);

  expect(linePath).toBe('M5 8L15 108L25 8M45 8L55 8');
});

it('keeps every point inside the canvas, on an axis of 3 to 5 ticks', () => {
  const kwhValues = fc.array(fc.option(fc.double({ min: 0, max: 100_000, noNaN: true })), { minLength: 1, maxLength: 30 });
  fc.assert(fc.property(kwhValues, (values) => {
    const { points, ticks } = buildChartGeometry(values, 300, 200);
    return ticks.length >= 3 && ticks.length <= 5 && points.every(point => !point || (point.y > 0 && point.y < 200));
  }), { seed: 1, numRuns: 500 });
});

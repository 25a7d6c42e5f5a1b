/** Returns the numbers from `first` to `last` inclusive, `step` apart. */
export function createRange(first: number, last: number, step = 1): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

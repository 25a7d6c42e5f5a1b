type Scale = { toRaw: (value: number) => number; fromRaw: (raw: number) => number };

/** A raw value reads as the whole number that gives it, where there is one, so that 203 is 80 % and not 79.92 %. */
export function scale(top: number, rawTop: number): Scale {
  const toRaw = (value: number): number => Math.round(value * rawTop / top);
  return {
    toRaw,
    fromRaw(raw) {
      const value = raw * top / rawTop;
      return toRaw(Math.round(value)) === raw
        ? Math.round(value)
        : value;
    },
  };
}

export const PERCENT = scale(100, 254);

import * as z from 'zod';
import { instantSchema } from './values';

/** A blank value, as in `?kind=`, counts as omitted. */
export function createOptionalParam<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value: z.input<Schema>) => (typeof value === 'string'
    ? value.trim() || undefined
    : value), schema.optional()).optional();
}

/** An ISO 8601 time with any UTC offset, converted to UTC. */
export const instantParam = z
  .string()
  // An unescaped `+` in a query string is decoded as a space.
  .overwrite(text => text.replace(/ (?=\d\d:\d\d$)/, '+'))
  .pipe(z.iso.datetime({ offset: true, error: 'Give the time in ISO 8601, such as 2027-01-15T08:00:00Z' }))
  .transform(text => new Date(text).toISOString())
  .pipe(instantSchema);

import * as z from 'zod';
import { addressSchema, hueSchema, instantSchema, kelvinSchema, labelSchema, levelSchema, percentSchema, powerOnSchema, sourceSchema } from './values';

/** Every attribute with its kind of value, each with the given fields beside it. */
export function readingWith<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.discriminatedUnion('attr', [
    z.object({
      attr: z.literal([
        'on',
        'naturalLight',
        'contactOpen',
        'motion',
        'online',
      ]),
      value: z.boolean(),
    }).extend(shape),
    z.object({
      attr: z.literal('level'),
      value: levelSchema,
    }).extend(shape),
    z.object({
      attr: z.literal('hue'),
      value: hueSchema,
    }).extend(shape),
    z.object({
      attr: z.literal(['sat', 'battery']),
      value: percentSchema,
    }).extend(shape),
    z.object({
      attr: z.literal('ctKelvin'),
      value: kelvinSchema,
    }).extend(shape),
    z.object({
      attr: z.literal(['watts', 'meterKwh']),
      value: z.number(),
    }).extend(shape),
    z.object({
      attr: z.literal('powerOn'),
      value: powerOnSchema,
    }).extend(shape),
    z.object({
      attr: z.literal('offAt'),
      value: instantSchema.nullable(),
    }).extend(shape),
    z.object({
      attr: z.literal('press'),
      value: labelSchema,
    }).extend(shape),
  ]);
}

export const readingSchema = readingWith({});
export type Reading = z.infer<typeof readingSchema>;

export const reportFields = {
  ...addressSchema.shape,
  ts: instantSchema,
  /**
   * What caused it: the command's source, `timer` for a timer, a countdown or natural lighting, `sensor` for a rule
   * or a device's own measurement, and `remote` for a remote or any change to a light or outlet that the hub did not ask for.
   */
  source: sourceSchema,
  /** The remote that did it, where the hub knows. */
  remote: addressSchema.optional(),
};

export const reportSchema = readingWith(reportFields);
export type Report = z.infer<typeof reportSchema>;

import fc from 'fast-check';
import { createInvalidValueArbitrary } from './invalid-values';

const PLAUSIBLE_STRINGS = [
  'Hall',
  '07:30',
  '22:00',
  'Europe/Amsterdam',
  'EUR',
  'someone@example.com',
  'a long password',
  'ABCD-EFGH-JKMN',
  '2027-01-01T00:00:00.000Z',
];

function createValidArbitrary(schema, ids) {
  const branches = schema.anyOf ?? schema.oneOf;
  if (branches)
    return fc.oneof(...branches.map(branch => createValidArbitrary(branch, ids)));
  if (schema.enum)
    return fc.constantFrom(...schema.enum);
  if ('const' in schema)
    return fc.constant(schema.const);

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        createSchemaArbitrary(field, ids),
      ]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createSchemaArbitrary(schema.items, ids), { maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.integer({
        min: Math.ceil(schema.minimum ?? 0),
        max: Math.floor(schema.maximum ?? 90),
      });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return fc.constantFrom(...schema.format === 'uuid'
        ? ids
        : PLAUSIBLE_STRINGS);
  }
}

/** Values that mostly follow the JSON `schema`, so that they reach the handler, with an invalid part here and there. */
export function createSchemaArbitrary(schema, ids) {
  return fc.oneof({
    weight: 7,
    arbitrary: createValidArbitrary(schema, ids),
  }, {
    weight: 1,
    arbitrary: createInvalidValueArbitrary(ids),
  });
}

import fc from 'fast-check';

const EDGE_CASES = [
  null,
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD800',
  '💡'.repeat(30),
  'x'.repeat(5000),
  '%',
  '\\',
  '\'; --',
  '<b>',
  'a\r\nBcc: b',
  '__proto__',
  'constructor',
  'NaN',
  'Infinity',
  '1e400',
  '-0',
  '0,5',
  -1,
  0,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  true,
  [],
  {},
  [null],
  [[]],
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999999Z',
  '9999-12-31T23:59:59Z',
  '2027-02-30T00:00:00Z',
  '24:00',
  '00000000-0000-0000-0000-000000000000',
];

const JSON_ARBITRARY = fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' });

function replaceField(template, key, value) {
  return Object.assign(structuredClone(template), { [key]: value });
}

/** Edge cases, arbitrary JSON, and `knownValues`, such as ids that are valid for another kind of record. */
export function createInvalidValueArbitrary(knownValues) {
  return fc.oneof(
    {
      weight: 4,
      arbitrary: fc.constantFrom(...EDGE_CASES),
    },
    {
      weight: 2,
      arbitrary: fc.constantFrom(...knownValues),
    },
    {
      weight: 1,
      arbitrary: JSON_ARBITRARY,
    },
  );
}

/** `template` with one value, at any depth, replaced by an invalid one. */
export function createMutationArbitrary(template, invalidValue) {
  if (typeof template !== 'object' || template === null)
    return invalidValue;
  const fieldMutations = Object.keys(template).map(key =>
    createMutationArbitrary(template[key], invalidValue).map(value => replaceField(template, key, value)));
  return fc.oneof(invalidValue, ...fieldMutations);
}

/** A missing value, every edge case, `knownValues` and a seeded sample of arbitrary JSON. */
export function listInvalidValues(knownValues) {
  return [
    undefined,
    ...EDGE_CASES,
    ...knownValues,
    ...fc.sample(JSON_ARBITRARY, { seed: 1, numRuns: 3 }),
  ];
}

/** Every copy of `template` in which one field, at any depth, is replaced by one of `invalidValues`. */
export function listMutations(template, invalidValues) {
  if (typeof template !== 'object' || template === null)
    return [];
  return Object.keys(template).flatMap(key => [
    ...invalidValues,
    ...listMutations(template[key], invalidValues),
  ].map(value => replaceField(template, key, value)));
}

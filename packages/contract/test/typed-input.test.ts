import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clockTimeInput, currencyInput, emailInput, formatHubId, hubIdInput, latitudeInput, longitudeInput, nameInput, newPasswordInput, tariffInput, timeZoneInput } from '../src/typed-input';

const INPUTS = [
  {
    label: 'a name',
    schema: nameInput,
    accepted: [
      ['  Hall \t lamp\n', 'Hall lamp'],
      ['Cafe\u0301', 'Café'],
      [
        '💡'.repeat(30),
        '💡'.repeat(30),
      ],
      ['<b>Tom & Jerry</b>', '<b>Tom & Jerry</b>'],
    ],
    rejected: [
      ['  ', 'Enter a name'],
      ['\u2060\u200D', 'Enter a name'],
      [
        'x'.repeat(31),
        'at most 30',
      ],
      ['a\0b', 'unprintable'],
      ['a\uD800', 'unprintable'],
    ],
  },
  {
    label: 'an e-mail address',
    schema: emailInput,
    accepted: [
      [' Name@Example.COM ', 'name@example.com'],
      ['\u202Aname+hub@example.com\u202C', 'name+hub@example.com'],
    ],
    rejected: [
      ['', 'Enter an e-mail address'],
      ['name@', 'like name@example.com'],
      ['a@example.com\nb@example.com', 'like name@example.com'],
    ],
  },
  {
    label: 'a new password',
    schema: newPasswordInput,
    accepted: [
      [' Spaces Stay ', ' Spaces Stay '],
    ],
    rejected: [
      ['1234567', 'at least 8'],
      [
        'x'.repeat(129),
        'at most 128',
      ],
    ],
  },
  {
    label: 'a hub ID',
    schema: hubIdInput,
    accepted: [
      'ab01-cd23-ef45',
      ' AB01 CD23 EF45\n',
      'ABOI–CD23–EF45',
      'abolcd23ef45',
      'Hub ID: AB01-CD23-EF45',
      'ＡＢ０１CD23\u200BEF45',
    ].map(text => [text, 'AB01CD23EF45']),
    rejected: [
      ['AB01-CD23', 'has 12 letters and digits'],
      ['AB01-CD23-EF4!', 'only letters and digits'],
    ],
  },
  {
    label: 'a latitude',
    schema: latitudeInput,
    accepted: [
      [52.37, 52.37],
      [' 52,37 ', 52.37],
      ['52.37° n', 52.37],
      ['33,9 S', -33.9],
      ['− 33.9', -33.9],
      ['５２．３７', 52.37],
    ],
    rejected: [
      '',
      '91',
      '52.37 E',
      '-33.9 S',
      '52,3,7',
      '1e1',
      Number.NaN,
    ].map(value => [value, 'from -90 to 90']),
  },
  {
    label: 'a longitude',
    schema: longitudeInput,
    accepted: [
      ['4,90', 4.9],
      ['4.9ºE', 4.9],
      ['74 W', -74],
      ['-180', -180],
    ],
    rejected: ['181', '4.9 N', 'W'].map(value => [value, 'from -180 to 180']),
  },
  {
    label: 'a tariff',
    schema: tariffInput,
    accepted: [
      ['0,30', 0.3],
      ['.3', 0.3],
      ['€ 0,30', 0.3],
      ['0.30 $', 0.3],
      [0, 0],
    ],
    rejected: ['', '-0.3', '30p', '1.444,70', '0x10'].map(value => [value, 'like 0.30']),
  },
  {
    label: 'a currency',
    schema: currencyInput,
    accepted: [
      [' eur ', 'EUR'],
    ],
    rejected: [
      ['€', 'three-letter'],
      ['euro', 'three-letter'],
    ],
  },
  {
    label: 'a clock time',
    schema: clockTimeInput,
    accepted: [
      '07:30',
      ' 7:30 ',
      '7.30',
      '7,30',
      '7h30',
      '7 30',
      '730',
      '0730',
    ].map(text => [text, '07:30']),
    rejected: [
      '',
      ':30',
      '7',
      '7:3',
      '24:00',
      '12:60',
      '7:30 pm',
    ].map(text => [text, '24-hour time']),
  },
  {
    label: 'a time zone',
    schema: timeZoneInput,
    accepted: [
      [' europe/amsterdam ', 'Europe/Amsterdam'],
      ['america / new york', 'America/New_York'],
      ['ASIA/KOLKATA', 'Asia/Kolkata'],
      ['europe/kyiv', 'Europe/Kyiv'],
      ['utc', 'UTC'],
      ['Etc/UTC', 'UTC'],
    ],
    rejected: [
      '',
      'Amsterdam',
      'Europe/Atlantis',
      '+05:30',
      'BST',
      'ist',
      'SystemV/EST5',
    ].map(text => [text, 'like Europe/Amsterdam']),
  },
];

describe.each(INPUTS)('$label', ({ schema, accepted, rejected }) => {
  it.each(accepted)('%j is read as %j', (input, expected) => {
    expect(schema.parse(input)).toBe(expected);
  });

  it.each(rejected)('%j is rejected with "%s"', (input, message) => {
    expect(schema.safeParse(input).error?.issues[0].message).toContain(message);
  });

  it('is parsed without an exception from any JSON value or Unicode text', () => {
    fc.assert(fc.property(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), (input) => {
      expect(() => schema.safeParse(input)).not.toThrow();
    }), { seed: 1 });
  });
});

describe('normalisation', () => {
  it('of a name is idempotent, as both the app and the server apply it', () => {
    const textArbitrary = fc.string({
      unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(' ', '\u200B', '\u0301')),
      maxLength: 8,
    });
    fc.assert(fc.property(textArbitrary, (text) => {
      const result = nameInput.safeParse(text);
      fc.pre(result.success);
      expect(nameInput.parse(result.data)).toBe(result.data);
    }), { seed: 2 });
  });

  it('reads any formatted hub ID back in lower case', () => {
    fc.assert(fc.property(fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{12}$/), (id) => {
      expect(hubIdInput.parse(formatHubId(id).toLowerCase())).toBe(id);
    }), { seed: 3 });
  });

  it('reads a decimal comma as a decimal point', () => {
    fc.assert(fc.property(fc.integer({ min: -900_000, max: 900_000 }).map(value => value / 10_000), (latitude) => {
      expect(latitudeInput.parse(latitude.toFixed(4).replace('.', ','))).toBe(latitude);
    }), { seed: 4 });
  });

  it('restores the case of every IANA time zone', () => {
    const timeZones = Intl.supportedValuesOf('timeZone');
    expect(timeZones.map(timeZone => timeZoneInput.parse(timeZone.toLowerCase()))).toEqual(timeZones);
  });
});

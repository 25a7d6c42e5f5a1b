import { formatInZone } from './time';

afterEach(() => jest.restoreAllMocks());

it('formats midnight as 00:00 on the zone\'s own date', () => {
  expect(formatInZone('2027-07-01T18:30:00Z', 'Asia/Kolkata', 'D MMM HH:mm')).toBe('2 Jul 00:00');
});

it.each([
  ['Europe/Kyiv', '15:00'],
  ['America/Ciudad_Juarez', '06:00'],
])('formats a time in %s on a phone that lacks that zone', (timeZone, expectedTime) => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === timeZone)
      throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  expect(formatInZone('2027-07-01T12:00:00Z', timeZone, 'HH:mm')).toBe(expectedTime);
});

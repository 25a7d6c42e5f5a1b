import { formatInZone } from './time';

afterEach(() => jest.restoreAllMocks());

it('formats midnight as 00:00 on the zone\'s own date', () => {
  expect(formatInZone('2027-07-01T18:30:00Z', 'Asia/Kolkata', 'D MMM HH:mm')).toBe('2 Jul 00:00');
});

it('uses an alias for a zone that the phone does not know', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv')
      throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });
  expect(formatInZone('2027-07-01T12:00:00Z', 'Europe/Kyiv', 'HH:mm')).toBe('15:00');
});

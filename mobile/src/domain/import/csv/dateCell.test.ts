import { type DateOrder, detectDateOrder, parseDateCell, parseTimeCell } from './dateCell';

const OPTIONS = { dateOrder: 'dmy', currentYear: 2027 } as const;
const AUGUST_20 = { year: 2023, month: 8, day: 20 };

describe('parseDateCell', () => {
  it.each([
    '2023-08-20',
    '2023/8/20',
    '20230820',
    '20.08.2023',
    '20/8/23',
    '20-Aug-23',
    'Aug 20, 2023',
    'Sunday, August 20th, 2023',
    '20. August 2023',
    '20 août 2023',
    'martes, 20 de agosto de 2023',
    'martes 20/8/2023',
    '2023年8月20日',
    '45158',
  ])('reads %s as a date without a time', (text) => {
    expect(parseDateCell(text, OPTIONS)).toEqual({ date: AUGUST_20, time: null });
  });

  it.each([
    ['2023-08-20T15:18:00', null],
    ['2023-08-20 15:18', null],
    ['20.8.2023 15.18', null],
    ['20/8/2023 3:18 PM', null],
    ['Aug 20, 2023, 3:18 p.m.', null],
    ['Aug 20, 2023 at 3:18 PM EDT', null],
    ['45158.6375', null],
    ['2023-08-20T15:18:00.000Z', 0],
    ['2023-08-20 15:18:00 UTC', 0],
    ['2023-08-20 15:18:00 -0400', -240],
    ['2023-08-20T15:18:00+05:30', 330],
    ['Sun Aug 20 2023 15:18:00 GMT-0400 (EDT)', -240],
    ['1692544680', 0],
  ])('reads %s as 15:18 with the offset %s', (text, utcOffsetMinutes) => {
    expect(parseDateCell(text, OPTIONS)).toEqual({
      date: AUGUST_20,
      time: { hour: 15, minute: 18, second: 0, utcOffsetMinutes },
    });
  });

  it.each<[DateOrder, object]>([
    ['dmy', { year: 2005, month: 4, day: 3 }],
    ['mdy', { year: 2005, month: 3, day: 4 }],
    ['ymd', { year: 2003, month: 4, day: 5 }],
  ])('reads 03/04/05 in the order %s', (dateOrder, expected) => {
    expect(parseDateCell('03/04/05', { ...OPTIONS, dateOrder })?.date).toEqual(expected);
  });

  it('puts a two-digit year after the current one in the previous century', () => {
    expect(parseDateCell('28/03/77', OPTIONS)?.date?.year).toBe(1977);
  });

  it.each([
    '31/02/2023',
    '20 Aug',
    '5-6 July 2023',
    'July 5-6, 2023',
    'August 2023',
    '2023',
    'last week',
    '2023-08-20 25:10',
    '0023-08-20',
  ])('returns null for %s', (text) => expect(parseDateCell(text, OPTIONS)).toBeNull());
});

describe('parseTimeCell', () => {
  it.each([
    ['7:45', 7, 45],
    ['12:05 AM', 0, 5],
    ['12:05 PM', 12, 5],
    ['7pm', 19, 0],
    ['7:30p', 19, 30],
    ['15h30', 15, 30],
    ['15.30', 15, 30],
    ['15:30 Uhr', 15, 30],
    ['0730', 7, 30],
    ['0.3125', 7, 30],
  ])('reads %s', (text, hour, minute) => {
    expect(parseTimeCell(text, OPTIONS)?.time).toMatchObject({ hour, minute });
  });

  it.each(['dusk', '7:30 evening', '6:00-9:00', '25:00'])('returns null for %s', (text) => {
    expect(parseTimeCell(text, OPTIONS)).toBeNull();
  });
});

describe('detectDateOrder', () => {
  it.each([
    [['3/4/2023', '13/4/2023'], 'dmy'],
    [['3/4/2023', '4/13/2023 6:42 AM'], 'mdy'],
    [['3/4/2023', '5/6/2023'], null],
    [['3.4.2023'], null],
    [['13/4/2023', '4/13/2023'], null],
  ])('finds in %j the order %s', (texts, expected) => {
    expect(detectDateOrder(texts).dateOrder).toBe(expected);
  });

  it('has no example when no date depends on the order', () => {
    expect(detectDateOrder(['2023-04-03', '4/4/2023', 'Apr 3, 2023', '07:15']).example).toBeNull();
  });
});

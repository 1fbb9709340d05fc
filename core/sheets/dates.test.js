import { readDay } from './dates.js';

const read = (text, today = '2027-01-07') => readDay({ text }, { today });

test.each([
  '2027-01-08',
  '2027.1.8',
  '2027. 1. 8.',
  '2027/01/08',
  '2027/01/08 -12',
  '27.01.08',
  "'27.1.8",
  '20270108',
  '270108',
  '0108',
  '46395',
  '46395.25',
  '2027년 1월 8일',
  '27년1월8일',
  '1월 8일',
  '01월 08일 (금)',
  '2027년 1월 8일 금요일',
  '1/8',
  '1/8(금)',
  '1/8 금',
  '1.8',
  '1-8',
  '２０２７－０１－０８',
  '2027-01-08 09:00:00',
  '2027-01-08 00:00:00.000',
  '2027-01-08 오전 9:00',
  '2027-01-08T09:00',
  '2027-01-07T15:00:00.000Z',
  '1월 8일 오전 7시까지',
  '1/8 납품',
  '8 Jan 2027',
  'January 8th, 2027',
  'Fri, 8 Jan 2027',
  '08-Jan-27',
  '8-Jan',
  '2027-Jan-08',
  '2027年1月8日',
  '202701080600',
  '1/8 오전중',
])('%s is 8 January 2027', text => {
  expect(read(text)).toBe('2027-01-08');
});

test.each([
  '2027-02-30',
  '2027-13-01',
  '내일',
  '금요일',
  '8일',
  '8',
  '108',
  '2027',
  '2027-01',
  '1/8~1/9',
  '1/8, 1/9',
  '미정',
  'Jan 2027',
])('%s is not a date', text => {
  expect(() => read(text)).toThrow('imports.badDate');
});

test.each(['01/08/2027', '1/8/27', '08.01.2027', '1.1'])(
  '%s could be two days, so it is neither',
  text => {
    expect(() => read(text)).toThrow('imports.dateAmbiguous');
  },
);

test.each(['1/28/2027', '28/01/2027'])('%s can only be 28 January', text => {
  expect(read(text)).toBe('2027-01-28');
});

test('a January day written in December is next year’s', () => {
  expect(read('1월 2일', '2026-12-30')).toBe('2027-01-02');
});

test('a date that contradicts its weekday is not believed', () => {
  expect(() => read('1/8(토)')).toThrow('imports.wrongWeekday');
});

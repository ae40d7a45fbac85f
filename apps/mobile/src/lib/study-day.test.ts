import { runInThisContext } from 'node:vm';

import { countStudyDays, getStudyDayStart } from './study-day';

// Jest gives a test a copy of `process.env`, in which TZ has no effect.
const environment = runInThisContext('process.env');
const defaultTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

beforeAll(() => {
  environment.TZ = 'America/New_York';
});

afterAll(() => {
  environment.TZ = defaultTimeZone;
});

it.each([
  ['2030-03-05T03:59-05:00', '2030-03-04T04:00-05:00'],
  ['2030-03-05T04:00-05:00', '2030-03-05T04:00-05:00'],
  // Daylight saving time starts on March 10 and ends on November 3.
  ['2030-03-10T03:30-04:00', '2030-03-09T04:00-05:00'],
  ['2030-03-10T04:30-04:00', '2030-03-10T04:00-04:00'],
  ['2030-11-03T03:30-05:00', '2030-11-02T04:00-04:00'],
])('starts the study day of %s at %s', (time, expectedStart) => {
  expect(getStudyDayStart(time)).toEqual(new Date(expectedStart));
});

it('keeps 04:00 when dayOffset crosses the start of daylight saving time', () => {
  expect(getStudyDayStart('2030-03-09T12:00-05:00', 2)).toEqual(new Date('2030-03-11T04:00-04:00'));
});

it.each([
  ['2030-03-04T23:55-05:00', '2030-03-05T00:01-05:00', 0],
  ['2030-03-05T03:59-05:00', '2030-03-05T04:00-05:00', 1],
  ['2030-03-09T04:00-05:00', '2030-03-10T04:00-04:00', 1],
  ['2030-03-06T12:00-05:00', '2030-03-04T12:00-05:00', -2],
])('counts the study days from %s to %s as %d', (startTime, endTime, expectedCount) => {
  expect(countStudyDays(startTime, endTime)).toBe(expectedCount);
});

import { formatByteSize, formatCount, formatRelativeTime, formatTimeUntil } from './format';

it.each([
  [0, '0 cards'],
  [1, '1 card'],
  [1200, '1,200 cards'],
])('formats a count of %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'card')).toBe(expected);
});

it.each([
  [0, '0 KB'],
  [12, '1 KB'],
  [2.4 * 2 ** 20, '2.4 MB'],
  [20 * 2 ** 20 + 1, '20.1 MB'],
  [25 * 2 ** 20, '25 MB'],
  [1.5 * 2 ** 30, '1.5 GB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatByteSize(byteCount)).toBe(expected);
});

it.each([
  ['2027-03-20T12:05:00', 'Just now'],
  ['2027-03-20T11:59:30', 'Just now'],
  ['2027-03-20T11:40:00', '20 min ago'],
  ['2027-03-20T11:00:00', '1 hour ago'],
  ['2027-03-19T09:00:00', 'Yesterday'],
  ['2027-03-18T23:00:00', '2 days ago'],
  ['2027-03-12T12:00:00', 'Last week'],
  ['2027-02-02T12:00:00', 'Feb 2'],
  ['2026-12-24T12:00:00', 'Dec 24, 2026'],
])('formats %s as "%s" at noon on 2027-03-20', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-03-20T12:00:00'))).toBe(expected);
});

it.each([
  [new Date(2030, 2, 4, 11), 'now'],
  [new Date(2030, 2, 4, 12, 9, 58), 'in 10 minutes'],
  [new Date(2030, 2, 4, 15), 'in 3 hours'],
  [new Date(2030, 2, 5, 4), 'tomorrow'],
  [new Date(2030, 2, 6, 4), 'in 2 days'],
  [new Date(2030, 3, 20, 4), 'on Apr 20'],
])('formats the time until %s as "%s"', (date, expectedText) => {
  expect(formatTimeUntil(date.toISOString(), new Date(2030, 2, 4, 12))).toBe(expectedText);
});

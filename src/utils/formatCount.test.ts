import { formatCount } from './formatCount';

test.each([
  [0, '0 to-dos'],
  [1, '1 to-do'],
  [999, '999 to-dos'],
  [1000, '1,000 to-dos'],
  [1234567, '1,234,567 to-dos'],
])('%d is "%s"', (count, expected) => {
  expect(formatCount(count, 'to-do')).toBe(expected);
});

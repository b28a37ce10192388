import { getTextLength, isValidText, toTodoText } from './todoText';

test.each([
  ['empty text', '', false],
  ['only whitespace', ' \n\t\u3000', false],
  ['one letter', 'a', true],
  ['500 letters', 'a'.repeat(500), true],
  ['501 letters', 'a'.repeat(501), false],
  ['500 letters with padding', ` ${'a'.repeat(500)}\n`, true],
  ['500 emoji', '🥛'.repeat(500), true],
  ['500 emoji and a letter', `${'🥛'.repeat(500)}a`, false],
  ['499 letters and two emoji', `${'a'.repeat(499)}🥛🥛`, false],
])('isValidText of %s', (_name, text, expected) => {
  expect(isValidText(text)).toBe(expected);
});

test('the length counts code points after trimming', () => {
  expect(getTextLength(' 牛🇯🇵 ')).toBe(3);
});

test('the stored text keeps its inner line breaks', () => {
  expect(toTodoText(' milk\n eggs\n')).toBe('milk\n eggs');
});

test('text over the limit is refused, not cut', () => {
  expect(() => toTodoText('a'.repeat(501))).toThrow('501 code points');
});

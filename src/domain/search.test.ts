import { buildTodo } from '../../test/support/buildTodo';
import { createSearchIndex, searchTodos } from './search';

function countMatches(text, query) {
  return searchTodos(createSearchIndex([buildTodo({ text })]), query).length;
}

test.each([
  ['Buy milk', 'MIL'],
  ['Buy oat milk', ' milk  buy '],
  ['Café', 'cafe'],
  ['cafe', 'CAFÉ'],
  ['Cafe\u0301', 'café'],
  ['Straße', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['Mum’s gift', "mum's"],
  ['牛乳を買う', '牛乳'],
  ['Learn C++ (basics)', 'c++ ('],
  ['ＰＡＳＭＯ', 'pasmo'],
])('"%s" matches the query "%s"', (text, query) => {
  expect(countMatches(text, query)).toBe(1);
});

test.each(['', '  ', 'buy eggs', '.*'])(
  '"Buy milk" does not match the query "%s"',
  query => {
    expect(countMatches('Buy milk', query)).toBe(0);
  },
);

import fc from 'fast-check';
import { textArbitrary } from '../../test/support/arbitraries';
import { getTodoUrl, parseLaunchRequest, parseTodoUrl } from './launch';

function parseUrl(url, sharedText = '') {
  return parseLaunchRequest({ url, sharedText, source: 'backTap' });
}

test.each([
  ['app://add', null],
  ['jotbell://add', null],
  ['JOTBELL://Add/', null],
  ['app://add?text=', null],
  ['app://add?text=%20%0A', null],
  ['app://add?context=milk', null],
  ['app://add?text=Buy+milk', 'Buy milk'],
  ['app://add?text=Buy milk', 'Buy milk'],
  ['app://add?text=1%2B1=2', '1+1=2'],
  ['app://add?text=%E7%89%9B%E4%B9%B3', '牛乳'],
  ['app://add?text=%2520', '%20'],
  ['app://add?from=home&text=milk&save=true#top', 'milk'],
])('%s opens Quick Add with the text %j', (url, prefillText) => {
  expect(parseUrl(url)).toEqual({
    screen: 'quickAdd',
    source: 'backTap',
    prefillText,
  });
});

test.each([
  ['', null],
  ['jotbell://', null],
  ['jotbell://address', null],
  ['other://add', null],
  ['jotbell://todo/', null],
  ['jotbell://todo/a/b', null],
  ['app://add?text=100%', 'malformed'],
  ['app://add?text=%E7%89', 'malformed'],
])('"%s" opens the list with the problem %j', (url, problem) => {
  expect(parseUrl(url)).toEqual({ screen: 'list', problem });
});

describe('the length limit', () => {
  const createUrl = length =>
    `app://add?text=${encodeURIComponent('牛'.repeat(length))}`;

  test('10,000 characters prefill whole', () => {
    expect(parseUrl(createUrl(10_000)).prefillText).toHaveLength(10_000);
  });

  test.each([10_001, 1_000_000])('%d characters are refused', length => {
    expect(parseUrl(createUrl(length))).toEqual({
      screen: 'list',
      problem: 'tooLong',
    });
  });

  test('it applies to shared text too', () => {
    expect(parseUrl('app://add', 'a'.repeat(10_001)).problem).toBe('tooLong');
  });
});

describe('properties', () => {
  test('any percent-encoded text prefills unchanged', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(
          parseUrl(`app://add?text=${encodeURIComponent(text)}`).prefillText,
        ).toBe(text);
      }),
    );
  });

  test('any shared text prefills without being decoded', () => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(parseUrl('jotbell://add', text).prefillText).toBe(text);
      }),
    );
  });

  test("any to-do's link opens Edit", () => {
    fc.assert(
      fc.property(fc.uuid(), todoId => {
        expect(parseTodoUrl(getTodoUrl(todoId))).toBe(todoId);
      }),
    );
  });

  test('any query opens Quick Add or is reported as malformed', () => {
    fc.assert(
      fc.property(textArbitrary, query => {
        const { screen, problem } = parseUrl(`app://add?text=${query}`);

        expect(['quickAdd', 'malformed']).toContain(problem ?? screen);
      }),
    );
  });

  test('any web link opens the list', () => {
    fc.assert(
      fc.property(fc.webUrl({ withQueryParameters: true }), url => {
        expect(parseUrl(url)).toEqual({ screen: 'list', problem: null });
      }),
    );
  });
});

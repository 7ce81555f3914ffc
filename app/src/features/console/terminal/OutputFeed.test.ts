import { CURSOR_QUERY } from '@heroku-management/contract';
import { OutputFeed } from './OutputFeed';

const SIZE = { cols: 47, rows: 40 };

function setUp() {
  const writes = [];
  const feed = new OutputFeed(
    { post: (message) => message.type === 'write' && writes.push(message) },
    () => {},
  );
  feed.restart(SIZE);
  const print = (...texts) => texts.forEach((text) => feed.output(text, feed.offset + text.length));
  return { feed, print, writes, texts: () => writes.map(({ data }) => data) };
}

test('output is gathered only while the terminal has more than that to draw', () => {
  const { feed, print, texts } = setUp();
  print('a long line', 'b', 'c');
  expect(texts()).toEqual(['a long line']);
  feed.drawn(11);
  expect(texts()).toEqual(['a long line', 'bc']);
  feed.drawn(13);
  print('d');
  expect(texts().at(-1)).toBe('d');
});

test('a replay, a cursor query, a gap and live output keep their order, and only the live may be answered', () => {
  const { feed, print, writes } = setUp();
  feed.status({ type: 'status', status: 'connected', replayEnd: 13, awaitsCursor: true });
  print('a long line', 'b', 'c', 'd');
  feed.gap();
  expect(writes.map(({ data, replay }) => [data, replay])).toEqual([
    ['a long line', true],
    ['bc', true],
    [CURSOR_QUERY, false],
    ['d', false],
    [expect.stringContaining('missing'), true],
  ]);
});

test('what was gathered for a terminal that was killed is not drawn on the next', () => {
  const { feed, print, texts } = setUp();
  print('a long line', 'b');
  feed.restart(SIZE);
  print('again');
  expect(texts()).toEqual(['a long line', 'again']);
});

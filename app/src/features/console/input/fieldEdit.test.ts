import { interpretEdit, MAX_INPUT_LENGTH, rebaseEdit, straightenEdit } from './fieldEdit';
import { encodeKey, encodeText } from './keys';

const plain = { bracketedPaste: false, applicationCursor: false };
const bracketed = { ...plain, bracketedPaste: true };

test.each([
  ['puts ', 'puts “', 'puts "', 6],
  ['it', 'it’', "it'", 3],
  ['p(a)', 'p(„a)', 'p("a)', 3],
  ['p ', 'p «', 'p "', 3],
  ['p ', 'p «\u00a0', 'p "', 3],
  ['p "a', 'p "a\u00a0»', 'p "a"', 5],
  ['a-', 'a—', 'a--', 3],
  ['a--', 'a—', 'a--', 3],
  ['a--', 'a-—', 'a---', 4],
  ['(1..', '(1…', '(1...', 5],
])('typing %j into %j is undone to %j', (old, next, text, caret) => {
  expect(interpretEdit(old, next, plain)).toEqual({ kind: 'text', text, caret });
  expect(straightenEdit(old, next).text).toBe(text);
});

test.each([
  ['', '“pasted” — as is…'],
  ['“kept” ', '“kept” x'],
  ['a', 'a—'],
  ['😀', '😁'],
  ['', 'नमस्ते 👩‍💻'],
])('%j to %j is left as it is', (old, text) => {
  expect(interpretEdit(old, text, plain)).toEqual({ kind: 'text', text });
});

test('a Return or a Tab that arrives as text is the key', () => {
  expect(interpretEdit('ab', 'a\nb', plain)).toEqual({ kind: 'key', key: 'return' });
  expect(interpretEdit('Us', 'Us\t', plain)).toEqual({ kind: 'key', key: 'tab' });
});

test('one pasted line stays in the field, unsent, though it ends in a line break', () => {
  expect(interpretEdit('', 'User.delete_all\r\n', plain)).toMatchObject({
    kind: 'text',
    text: 'User.delete_all',
  });
});

test('a paste loses what is invisible, and its tabs where they would complete', () => {
  const paste = 'a\r\n\tb\x1b[201~\x03\rc\n\n';
  expect(interpretEdit('', paste, bracketed)).toEqual({ kind: 'lines', text: 'a\n\tb[201~\nc' });
  expect(interpretEdit('', paste, plain)).toEqual({ kind: 'lines', text: 'a\n  b[201~\nc' });
});

test('a paste past the limit is refused', () => {
  expect(interpretEdit('', 'x'.repeat(MAX_INPUT_LENGTH + 1), plain)).toEqual({ kind: 'tooLong' });
});

test.each([
  // The field refused the written text.
  ['1+1', '', '1+1x', 'x'],
  ['1+1x', 'x', '1+1xy', 'xy'],
  ['1+1', '', '1+1xyz', 'xyz'],
  ['1+1', '', '1+', ''],
  ['1+1', '', '1+1', ''],
  ['p()', '', 'p(x)', 'x'],
  ['p(x)', 'x', 'p(xy)', 'xy'],
  ['p(“)', 'p(")', 'p(“a)', 'p("a)'],
  ['“a-', '"a-', '“a—', '"a—'],
  // It took it.
  ['y', '', 'y', 'y'],
  ['User.first', '', 'pasted', 'pasted'],
  ['😀', '', '😁', '😁'],
  ['p “', 'p "', 'p "a', 'p "a'],
  ['a', 'a', 'a.b', 'a.b'],
])('a field that held %j, was given %j and reports %j means %j', (held, wrote, next, meant) => {
  expect(rebaseEdit(held, wrote, next)).toBe(meant);
});

test('keys and text follow the modes that the remote program set', () => {
  expect([encodeKey('up', plain), encodeKey('up', { ...plain, applicationCursor: true })]).toEqual([
    '\x1b[A',
    '\x1bOA',
  ]);
  expect([encodeText('a\nb', plain), encodeText('a\nb', bracketed), encodeText('y', bracketed)]).toEqual([
    'a\rb',
    '\x1b[200~a\rb\x1b[201~',
    'y',
  ]);
});

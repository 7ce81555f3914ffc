import { missingConfigVar, slipIn } from './configEdits';

test.each([
  ['KeyError: key not found: "API_KEY"', 'API_KEY'],
  ['ImproperlyConfigured: Set the SECRET_KEY environment variable', 'SECRET_KEY'],
  ['Error: Missing env var S3_BUCKET', 'S3_BUCKET'],
  ['KeyError: key not found: :user_id', undefined],
  ['ReferenceError: MAX_RETRIES is not defined', undefined],
  ['TypeError [ERR_MISSING_ARGS]: The "env" argument must be specified', undefined],
])('%s names the config var %s', (title, name) => {
  expect(missingConfigVar(title)).toBe(name);
});

test.each([
  ['abc\n', /ends with a line break/, 'abc'],
  ['"abc"', /quotes around it/, 'abc'],
  ['{“a”: 1}', /curly quotes/, '{"a": 1}'],
  ['1\nB_KEY=2', /other config vars/, undefined],
])('the slip in %j is pointed out', (value, message, fixed) => {
  expect(slipIn(value).message).toMatch(message);
  expect(slipIn(value).fix?.value).toBe(fixed);
});

test('a key in PEM has no slip', () => {
  expect(slipIn('-----BEGIN KEY-----\nQUJD\nRA==\n-----END KEY-----')).toBeUndefined();
});

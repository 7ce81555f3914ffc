import { expect, test } from 'vitest';
import { backendAddress, Code, KeyCredentials, PasswordCredentials } from './index.ts';

const UUID = '01234567-89ab-cdef-0123-456789abcdef';
const outcome = (schema, input) => {
  const { data, error } = schema.safeParse(input);
  return error ? error.issues.map(({ message }) => message).join() : data;
};

test.each([
  [' OnCall@Example.com\n', 'oncall@example.com'],
  ['“oncall@example.com”,', 'oncall@example.com'],
  ['<mailto:oncall@example.com>', 'oncall@example.com'],
  ['\u202aoncall@example.com\u202c\u00a0', 'oncall@example.com'],
  ["on'call+heroku@example.com", "on'call+heroku@example.com"],
  [' ', 'Enter your email'],
  ['oncall', 'Enter an email address, such as name@example.com'],
  ['oncall@example.com:half', 'Enter an email address, such as name@example.com'],
])('the email %j gives %j', (typed, expected) => {
  expect(outcome(PasswordCredentials.shape.email, typed)).toBe(expected);
});

test('a password is taken exactly as typed', () => {
  expect(outcome(PasswordCredentials.shape.password, ' “Pass word” ')).toBe(' “Pass word” ');
});

test.each([
  ['  HRKU-aB_c\r\n  dE-f\n', 'HRKU-aB_cdE-f'],
  ['‘Hrku-aBc’', 'HRKU-aBc'],
  ['Token:       HRKU-aBc', 'HRKU-aBc'],
  ['export HEROKU_API_KEY="HRKU-aBc"', 'HRKU-aBc'],
  ['Authorization: Bearer HRKU-aBc', 'HRKU-aBc'],
  [UUID.toUpperCase(), UUID],
  ['next.Year/Shape=', 'next.Year/Shape='],
  ['""', 'Enter your API key'],
  ['x'.repeat(5000), 'That is too long to be an API key'],
])('key %# is tidied', (typed, expected) => {
  expect(outcome(KeyCredentials.shape.apiKey, typed)).toBe(expected);
});

test.each([
  ['123 456', '123456'],
  ['123-456\n', '123456'],
  ['1234 56ab\u00a0CDEF 7890', '123456abCDEF7890'],
  ['abcde-12345', 'abcde-12345'],
  ['12345', 'Enter all 6 digits, or a whole recovery code'],
  ['1234567', 'Enter all 6 digits, or a whole recovery code'],
])('the code %j gives %j', (typed, expected) => {
  expect(outcome(Code, typed)).toBe(expected);
});

test.each([
  [' Manager.Example.com/ ', 'https://manager.example.com'],
  ['HTTPS://manager.example.com:443/app/shop/logs?x#y', 'https://manager.example.com'],
  ['https:/manager.example.com', 'https://manager.example.com'],
  ['manager.example.com:8443', 'https://manager.example.com:8443'],
  ['localhost:8787', 'http://localhost:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
  ['192.168.1.20:8787', 'https://192.168.1.20:8787', 'http://192.168.1.20:8787'],
  ['http://manager.example.com', /^Use https/, 'http://manager.example.com'],
  ['http://127.0.0.1.example.com', /^Use https/, 'http://127.0.0.1.example.com'],
  ['http://localhost@example.com', /^Enter an address/],
  ['oncall@example.com', /^Enter an address/],
  ['ftp://example.com', /^Enter an address/],
  ['https://', /^Enter an address/],
  ['', /^Enter your backend/],
])('the address %j gives %s', (typed, inRelease, inDevelopment = inRelease) => {
  const is = (expected) => (typeof expected === 'string' ? expected : expect.stringMatching(expected));
  expect(outcome(backendAddress({ development: false }), typed)).toEqual(is(inRelease));
  expect(outcome(backendAddress({ development: true }), typed)).toEqual(is(inDevelopment));
});

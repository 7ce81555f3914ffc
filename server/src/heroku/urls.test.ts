import { expect, test } from 'vitest';
import { checkHerokuUrl } from './urls.ts';

const REAL = 'https://api.heroku.com';
const LOCAL = 'http://127.0.0.1:5000';

test.each([
  [REAL, 'https:', 'https://va.logs.heroku.com/stream?s=1'],
  [REAL, 'rendezvous:', 'rendezvous://rendezvous.runtime.heroku.com:5000/secret'],
  [LOCAL, 'https:', 'http://127.0.0.1:5001/stream'],
  [LOCAL, 'rendezvous:', 'rendezvous://localhost:5001/secret'],
])('with the API at %s, the %s address %s may be opened', (apiUrl, protocol, address) => {
  expect(checkHerokuUrl(address, protocol, apiUrl).href).toBe(address);
});

test.each([
  [REAL, 'https:', 'http://logs.example.com/'],
  [REAL, 'https:', 'https://192.0.2.1/'],
  [REAL, 'https:', 'https://[::1]/'],
  [REAL, 'https:', 'https://localhost/'],
  [REAL, 'https:', 'https://logs.internal/'],
  [REAL, 'https:', 'not an address'],
  [REAL, 'rendezvous:', 'rendezvous://0x7f.0x1:5000/secret'],
  [REAL, 'rendezvous:', 'https://attach.example.com/'],
  [LOCAL, 'https:', 'https://logs.example.com/'],
  [LOCAL, 'https:', 'file://localhost/notes'],
])('with the API at %s, the %s address %s is refused', (apiUrl, protocol, address) => {
  expect(() => checkHerokuUrl(address, protocol, apiUrl)).toThrow('will not connect');
});

import { REQUEST_TIMEOUT_MS } from '@heroku-management/contract';
import { failureOf } from './failure';
import { createHttpBackends } from './httpBackends';

const mockRequest = jest.fn();
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  create: () => ({ request: () => mockRequest() }),
}));

afterEach(() => jest.useRealTimers());

test.each([
  [REQUEST_TIMEOUT_MS, 'timeout'],
  [200, 'unreachable'],
])('a bare network error after %i ms, which is all that Android reports, is %s', async (waitMs, kind) => {
  jest.useFakeTimers();
  mockRequest.mockImplementation(async () => {
    jest.advanceTimersByTime(waitMs);
    throw new Error('Network Error');
  });
  const call = createHttpBackends(() => 'key')
    .connect({ backendUrl: 'https://backend.example.com' })
    .health();
  expect(await call.catch(failureOf)).toMatchObject({ kind });
});

test.each([
  ['java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.', true],
  ['Hostname backend.example.com not verified:\n    certificate: sha256/AAAA', true],
  ['Failed to connect to backend.example.com', false],
])('the system’s error “%s” is put down to the certificate: %s', async (response, isCertificate) => {
  mockRequest.mockRejectedValue(Object.assign(new Error('Network Error'), { request: { response } }));
  const { hint = '', outcome } = await createHttpBackends(() => 'key')
    .connect({ backendUrl: 'https://backend.example.com' })
    .signOut()
    .catch(failureOf);
  expect([hint.includes('certificate'), outcome]).toEqual([
    isCertificate,
    isCertificate ? undefined : 'unknown',
  ]);
});

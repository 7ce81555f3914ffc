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

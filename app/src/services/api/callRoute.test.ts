import { REQUEST_TIMEOUT_MS, routes } from '@heroku-management/contract';
import { failureOf } from './ApiError';
import { callRoute } from './callRoute';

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
  const call = callRoute({ backendUrl: 'https://backend.example.com' }, routes.health, {}, () => 'key');
  expect(await call.catch(failureOf)).toMatchObject({ kind });
});

import { describe, expect, test } from 'vitest';
import { AppReference, ConsoleSession, fillPath, FormationUpdate, routes } from './index.ts';

describe('an app reference', () => {
  test.each(['shop', 'shop-eu-2', '01234567-89ab-cdef-0123-456789abcdef'])('%s is accepted', (reference) => {
    expect(AppReference.parse(reference)).toBe(reference);
  });

  test.each(['', '..', '~', 'shop/dynos', 'shop?x=1', 'shop%2F..', 'shop\n'])(
    '%j is refused',
    (reference) => {
      expect(AppReference.safeParse(reference).success).toBe(false);
    },
  );

  test('stays inside its path segment', () => {
    expect(fillPath(routes.restart.path, { id: 'a/b?c' })).toBe('/apps/a%2Fb%3Fc/restart');
  });
});

test.each([
  [{ type: 'web', quantity: 0 }, true],
  [{ type: 'web', quantity: 100 }, true],
  [{ type: 'web', size: 'Standard-2X' }, true],
  [{ type: 'web', quantity: 101 }, false],
  [{ type: 'web', quantity: 1.5 }, false],
  [{ type: 'web', quantity: -1 }, false],
  [{ type: 'web' }, false],
])('the formation update %j is allowed: %s', (update, allowed) => {
  expect(FormationUpdate.safeParse(update).success).toBe(allowed);
});

test.each(['//example.com/x', 'https://example.com/x'])('%s is no attach path', (address) => {
  expect(ConsoleSession.shape.attachUrl.safeParse(address).success).toBe(false);
});

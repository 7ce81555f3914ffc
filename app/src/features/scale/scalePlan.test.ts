import { needsQuestion, quantityProblem, scaledUp, stepsFor, updatesFor, withEdit } from './scalePlan';

const web = { type: 'web', quantity: 150, size: 'Standard-1X' };
const updateFor = (entry, edit) => updatesFor(stepsFor([entry], () => edit, []))[0];

test.each([' 3 ', '03', '３'])('%j is the quantity 3', (quantity) => {
  expect(updateFor(web, { quantity })).toEqual({ type: 'web', quantity: 3 });
});

test.each(['', '1.5', '-1', '1e1', '101', 'two'])('%j is refused', (quantity) => {
  expect(quantityProblem(web, { quantity })).toBe('Use a whole number from 0 to 100');
});

test("Heroku's own number above the limit is neither refused nor sent", () => {
  const edit = { quantity: '150', size: 'Standard-2X' };
  expect(quantityProblem(web, edit)).toBeUndefined();
  expect(updateFor(web, edit)).toEqual({ type: 'web', size: 'Standard-2X' });
});

test('a size in another letter case is no change', () => {
  expect(updateFor(web, { size: 'standard-1x' })).toBeUndefined();
});

test('a move to Basic takes every process type along, and a move back leaves nothing changed', () => {
  const worker = { type: 'worker', quantity: 1, size: 'Standard-2X' };
  const formation = [web, worker, { type: 'release', quantity: 0, size: 'Standard-1X' }];
  const updatesOf = (edits) => updatesFor(stepsFor(formation, ({ type }) => edits.get(type), []));
  const moved = withEdit(new Map(), formation, web, { size: 'Basic' });
  expect(updatesOf(moved)).toEqual(formation.map(({ type }) => ({ type, size: 'Basic' })));
  expect(updatesOf(withEdit(moved, formation, web, { size: 'Standard-1X' }))).toEqual([]);
});

const step = (from, to, dollarsEach = 25) => ({
  type: 'web',
  from: { quantity: from, size: 'Standard-1X', dollarsEach },
  to: { quantity: to, size: 'Standard-1X', dollarsEach },
});

test.each([
  ['$250 more', step(1, 11), false],
  ['$275 more', step(1, 12), true],
  ['an unknown price', step(1, 2, NaN), true],
  ['no dynos', step(1, 0), true],
])('whether a change is asked about first: %s', (_, change, isAsked) => {
  expect(needsQuestion([change])).toBe(isAsked);
});

test.each([
  ['up', [2, 8], 8, 2],
  ['up and part of the way down', [2, 8, 4], 4, 2],
  ['up, back and up again', [2, 8, 2, 5], 5, 2],
  ['web up from 0', [0, 1], 1, undefined],
  ['web up from 0 and then further', [0, 1, 4], 4, 1],
  ['up and back', [2, 8, 2], 2, undefined],
  ['down and back', [3, 0, 3], 3, undefined],
  ['up, and then changed by a colleague', [2, 8], 6, undefined],
])('after scaling %s, the way back is right', (_, quantities, now, wayBack) => {
  const changes = quantities.slice(1).map((to, index) => ({
    outcome: 'done',
    sentAt: Date.now(),
    intent: { kind: 'scale', steps: [step(quantities[index], to)] },
  }));
  expect(scaledUp(changes, [{ ...web, quantity: now }])?.stepsBack[0].to.quantity).toBe(wayBack);
});

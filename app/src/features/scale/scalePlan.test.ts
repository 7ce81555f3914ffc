import { quantityProblem, stepsFor, updatesFor } from './scalePlan';

const web = { type: 'web', quantity: 150, size: 'Standard-1X' };
const updateFor = (entry, edit) => updatesFor(stepsFor([entry], () => edit))[0];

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

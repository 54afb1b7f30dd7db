import { createTextSchema } from './validation';

const schema = createTextSchema({ min: 2, max: 3 });

test('an emoji counts as one character', () => {
  expect(schema.isValidSync('🛹🛹🛹')).toBe(true);
});

test('surrounding white space does not count', () => {
  expect(() => schema.validateSync(' a ')).toThrow('Use at least 2 characters.');
});

test('text over the limit is refused with the limit', () => {
  expect(() => schema.validateSync('abcd')).toThrow('Keep it to 3 characters or fewer.');
});

import { ApiError } from '@/lib/api/ApiError';
import { LocationError } from '@/lib/device/location';
import { getErrorMessage } from './errorMessage';

const createError = (code: string, params = {}) =>
  new ApiError(400, { code, message: 'technical text', params });

test('a code is worded from the namespace of its feature', () => {
  expect(getErrorMessage(createError('handle_taken'))).toBe('That handle is taken. Try another.');
});

test('params are formatted for the rider', () => {
  const error = createError('rate_limited', { retryAfterSeconds: 5400 });

  expect(getErrorMessage(error)).toContain('1 h 30 min');
});

test('a location error is worded from its code', () => {
  expect(getErrorMessage(new LocationError('timeout'))).toMatch(/^Couldn’t find your position/);
});

test.each([createError('code_of_a_newer_server'), new TypeError('technical text'), undefined])(
  'an unknown error shows no technical text: %p',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Try again.');
  },
);

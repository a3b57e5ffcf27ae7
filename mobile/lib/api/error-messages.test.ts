import { errors } from '@/lib/i18n/locales/en';

import { ApiError, getErrorMessage } from '.';

test.each([
  ['a network failure', new ApiError('network', ''), errors.network],
  ['a timeout', new ApiError('timeout', ''), errors.timeout],
  ['a known code', new ApiError('response', '', 429, 'rate_limited'), errors.rate_limited],
  ['an unknown code', new ApiError('response', '', 409, 'new_code'), errors.unknown],
  ['a gateway error', new ApiError('response', '', 502), errors.unavailable],
  ['a programming error', new TypeError('x is undefined'), errors.unknown],
])('%s has its own message', (_, error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

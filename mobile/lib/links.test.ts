import { createPhoneUrl, isAllowedUrl } from './links';

test.each([
  'https://example.com/a?b=c',
  'HTTPS://example.com',
  'tel:+8231000',
  'mailto:a@example.com',
])('%s is allowed', (url) => expect(isAllowedUrl(url)).toBe(true));

test.each([
  'http://example.com',
  'javascript:alert(1)',
  'javascript://https://example.com',
  'intent://scan/#Intent;end',
  'pinward://round',
  'file:///data',
  '//example.com',
  ' https://example.com',
  'https://',
  '',
])('"%s" is refused', (url) => expect(isAllowedUrl(url)).toBe(false));

test('a phone URL keeps only the digits and the plus sign', () => {
  expect(createPhoneUrl('+82 (31) 000-0127')).toBe('tel:+82310000127');
});

import { parseInviteCode } from './invite-code';

test.each([
  ['lower case and a hyphen', '7qk2m-x9401'],
  ['spaces', ' 7QK2M X9401 '],
  ['the letters O and l for digits', '7QK2MX94Ol'],
  ['a whole message', 'Join my round\nhttps://pinward.example/invite/7QK2MX9401?lang=ko\nCode: …'],
])('a code is read from text with %s', (_, text) => {
  expect(parseInviteCode(text)).toBe('7QK2MX9401');
});

test.each(['', '7QK2MX940', '7QK2MX94011', '7QK2MX940U'])('"%s" is not a code', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

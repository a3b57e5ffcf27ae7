import { reserveCode, takeReservedCode } from './reserved-code';

test('sharing twice before the start gives one code', async () => {
  const code = await reserveCode('mina', 'cedar-hill');

  expect(await reserveCode('mina', 'cedar-hill')).toBe(code);
});

test('only the first round started gets the reserved code', async () => {
  const code = await reserveCode('mina', 'cedar-hill');

  expect(await takeReservedCode('mina', 'cedar-hill')).toBe(code);
  expect(await takeReservedCode('mina', 'cedar-hill')).toBeUndefined();
});

test.each([
  ['user', 'joon', 'cedar-hill'],
  ['course', 'mina', 'oak-valley'],
])('a round of another %s does not get the code', async (_, userId, courseId) => {
  await reserveCode('mina', 'cedar-hill');

  expect(await takeReservedCode(userId, courseId)).toBeUndefined();
});

test('a reservation expires after a week', async () => {
  await reserveCode('mina', 'cedar-hill');
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.now() + 8 * 24 * 3_600_000);

  expect(await takeReservedCode('mina', 'cedar-hill')).toBeUndefined();
});

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRoundApp, startTestRound, waitUntilSent } from '@/test/round-app';

import { getRound, setNine } from '.';

const SECOND_NINE = [10, 11, 12, 13, 14, 15, 16, 17, 18];

async function startOnHoleSeven(layoutIds: null[]) {
  const app = await createRoundApp();
  const roundId = await startTestRound({ layoutIds, startHole: 7 });
  await waitUntilSent();
  app.setOnline(false);
  return { ...app, roundId };
}

async function removeStoredField(name: string): Promise<void> {
  for (const [key, text] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    const value: unknown = JSON.parse(String(text));
    await AsyncStorage.setItem(
      key,
      JSON.stringify(value, (field, item: unknown) => (field === name ? undefined : item)),
    );
  }
}

test('an added nine is played after the whole first nine', async () => {
  const { roundId } = await startOnHoleSeven([null]);

  await setNine(roundId, 1, null);

  expect(getRound(roundId)?.playOrder).toEqual([7, 8, 9, 1, 2, 3, 4, 5, 6, ...SECOND_NINE]);
});

test('a replaced nine keeps its position in the play order', async () => {
  const { roundId } = await startOnHoleSeven([null, null]);

  await setNine(roundId, 1, null);

  expect(getRound(roundId)?.playOrder).toEqual([7, 8, 9, ...SECOND_NINE, 1, 2, 3, 4, 5, 6]);
});

test('a round stored by release 1.0.0, without isAdded, keeps its play order', async () => {
  const { roundId, signIn } = await startOnHoleSeven([null, null]);
  await removeStoredField('isAdded');

  await signIn();

  expect(getRound(roundId)?.nines[1]).not.toHaveProperty('isAdded');
  expect(getRound(roundId)?.playOrder).toEqual([7, 8, 9, ...SECOND_NINE, 1, 2, 3, 4, 5, 6]);
});

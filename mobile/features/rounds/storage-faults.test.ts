import AsyncStorage from '@react-native-async-storage/async-storage';

import { chooseGreen, useGreenChoices } from '@/features/pins';
import { updateSettings, useSettings } from '@/features/settings';
import { addCleanup } from '@/test';
import { createRoundApp, listUnsentWrites, startTestRound, waitUntilSent } from '@/test/round-app';

import { getRound, updateScore } from '.';

const CORRUPT_TEXTS = ['', '{"entr', '\0\0', 'null', '7', '"text"', '[]', '[null]', '{}'];

/** A round that the server has, with a score of 5 on hole 1 that it has not. */
async function queueScoreOffline() {
  const app = await createRoundApp();
  const roundId = await startTestRound();
  await waitUntilSent();
  const saveStrokes = (strokes: number) => updateScore(roundId, app.user.id, 1, { strokes });
  app.setOnline(false);
  await saveStrokes(5);
  return {
    ...app,
    roundId,
    saveStrokes,
    async fetchServerScores() {
      app.setOnline(true);
      await waitUntilSent();
      return app.rounds.getRound(roundId).scores;
    },
  };
}

async function readAllValues() {
  const pairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return pairs.map(([key, text]): [string, string] => [key, String(text)]);
}

function simulateFullStorage() {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  const restoreStorage = () => void setItem.mockImplementation(storeItem);
  setItem.mockRejectedValue(new Error('Disk full'));
  addCleanup(restoreStorage);
  return restoreStorage;
}

describe.each(['sync-queue', 'sync-queue-backup'])('when only %s is intact', (intactName) => {
  test.each(CORRUPT_TEXTS)('and every other value is %j, the score is sent', async (text) => {
    const app = await queueScoreOffline();
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.includes(`${intactName}/`));
    await AsyncStorage.multiSet(keys.map((key) => [key, text]));

    await app.signIn();

    expect(await app.fetchServerScores()).toMatchObject([{ strokes: 5 }]);
  });
});

test('an edit wins after storage is restored from an older copy', async () => {
  const app = await queueScoreOffline();
  const olderValues = await readAllValues();
  for (const strokes of [6, 7, 8]) await app.saveStrokes(strokes);
  await app.fetchServerScores();
  await AsyncStorage.multiSet(olderValues);
  await app.signIn();

  await app.saveStrokes(4);

  expect(await app.fetchServerScores()).toMatchObject([{ strokes: 4 }]);
});

test('with full storage, a new score is rejected and the stored one stays', async () => {
  const { roundId, saveStrokes } = await queueScoreOffline();
  simulateFullStorage();

  await expect(saveStrokes(6)).rejects.toThrow('Disk full');

  expect(getRound(roundId)?.scores).toMatchObject([{ strokes: 5 }]);
});

test('with full storage, the queued score is sent', async () => {
  const app = await queueScoreOffline();
  simulateFullStorage();

  expect(await app.fetchServerScores()).toMatchObject([{ strokes: 5 }]);
});

test('the queue survives a restart after storage was full', async () => {
  const app = await queueScoreOffline();
  const restoreStorage = simulateFullStorage();
  await expect(app.saveStrokes(6)).rejects.toThrow('Disk full');
  restoreStorage();

  await app.signIn();

  expect(listUnsentWrites()).toEqual([['score', null]]);
});

test('with full storage, preferences still change without an unhandled rejection', async () => {
  simulateFullStorage();

  await useSettings.setState({ unit: 'yards' });
  await useGreenChoices.setState({ choices: [] });

  expect(useSettings.getState().unit).toBe('yards');
});

test('every stored value has a version in its key or its content', async () => {
  await queueScoreOffline();
  updateSettings({ unit: 'yards' });
  chooseGreen({ layoutId: 'lake', holeNumber: 1 }, 'left');

  const unversioned = (await readAllValues()).filter(
    ([key, text]) => !/\/v\d+$/.test(key) && !(JSON.parse(text).version > 0),
  );

  expect(unversioned).toEqual([]);
});

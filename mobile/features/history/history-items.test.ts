import { findMonthStartIds, listHistoryItems, type HistoryRound } from './history-items';

function createRound(id: string, startedAt: string, strokes = 90): HistoryRound {
  const course = { courseName: 'Cedar Hill', timeZone: 'Asia/Seoul', nines: [], tee: null };
  return { ...course, id, startedAt, strokes, state: 'finished', scoredHoleCount: 18, toPar: 18 };
}

const JUNE = createRound('june', '2026-06-10T00:00:00Z');
const MAY = createRound('may', '2026-05-10T00:00:00Z');
const APRIL = createRound('april', '2026-04-10T00:00:00Z');

function listItems(sources: Partial<Parameters<typeof listHistoryItems>[0]>) {
  const defaults = { hasNextPage: false, localRounds: [], hiddenRoundIds: [] };
  return listHistoryItems({ ...defaults, serverRounds: [JUNE, MAY], ...sources });
}

test('a round that only the phone has is inserted by its date', () => {
  expect(listItems({ serverRounds: [JUNE, APRIL], localRounds: [MAY] })).toEqual([
    JUNE,
    MAY,
    APRIL,
  ]);
});

test("the phone's copy replaces the server's", () => {
  const edited = { ...MAY, strokes: 88 };

  expect(listItems({ localRounds: [edited] })).toEqual([JUNE, edited]);
});

test('a deleted round is left out', () => {
  expect(listItems({ hiddenRoundIds: ['june'] })).toEqual([MAY]);
});

test('a local round older than the loaded pages waits for its page', () => {
  expect(listItems({ hasNextPage: true, localRounds: [APRIL] })).toEqual([JUNE, MAY]);
});

test("a month starts at the course's midnight", () => {
  const firstOfJuneInSeoul = createRound('dawn', '2026-05-31T21:00:00Z');

  expect([...findMonthStartIds([JUNE, firstOfJuneInSeoul, MAY])]).toEqual(['june', 'may']);
});

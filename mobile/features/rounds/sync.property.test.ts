import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { getConnection, type Schemas } from '@/lib/api';
import { EMPTY_SCORE } from '@/lib/golf/scoring';
import { createQueueStorage } from '@/lib/sync';
import { createFakeServices, createUser, FakeApiError, TEST_TOKEN } from '@/test';

import { FakeApiServer } from '../../../dev/fakes/api-server';
import { FakeRounds } from '../../../dev/fakes/round-routes';
import { RoundClient } from './store/round-client';
import type { RoundWrite } from './store/writes';

const ROUND_ID = 'round-1';
const START_TIME = '2027-05-01T00:00:00.000Z';
const user = createUser();

const outcomes = fc.array(fc.constantFrom('ok', 'lostResponse', 503, 429, 401), { size: 'medium' });
const deviceIndex = fc.constantFrom(0, 1);
const steps = fc.array(
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc.record({
        action: fc.constant('edit'),
        deviceIndex,
        hole: fc.integer({ min: 1, max: 3 }),
        strokes: fc.integer({ min: 1, max: 15 }),
      }),
    },
    {
      weight: 3,
      arbitrary: fc.record({ action: fc.constantFrom('flush', 'restart'), deviceIndex }),
    },
    { weight: 1, arbitrary: fc.record({ action: fc.constant('duplicate'), index: fc.nat() }) },
  ),
  { minLength: 10, maxLength: 40 },
);

type Outcomes = typeof outcomes extends fc.Arbitrary<infer Value> ? Value : never;
type Steps = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

/** A phone with its own session and storage, running the real client, queue and HTTP stack. */
class Device {
  client!: RoundClient;
  private readonly connection;

  constructor(
    private readonly name: string,
    apiUrl: string,
    private readonly reportError: (error: unknown) => void,
  ) {
    this.connection = getConnection(createFakeServices(apiUrl));
  }

  /** Kills the app, even with a request in transit, then launches it and signs in. */
  async restart() {
    this.client?.close();
    const { api, session } = this.connection;
    await session.start({ token: TEST_TOKEN, user });
    const queueStorage = createQueueStorage<RoundWrite>(this.name);
    const { name: userId, reportError } = this;
    this.client = new RoundClient({ api, userId, queueStorage, reportError });
    await this.client.refreshRound(ROUND_ID);
  }

  listStrokes() {
    return getStrokesByHole(this.client.state.getState().roundsById[ROUND_ID]?.scores ?? []);
  }
}

function getStrokesByHole(scores: Schemas['ScoreInput'][]) {
  return Object.fromEntries(scores.map(({ hole, strokes }) => [hole, strokes]));
}

/** Answers each score write with the next of `pendingOutcomes`, and normally after the last. */
function createUnreliableServer(pendingOutcomes: Outcomes) {
  const server = new FakeApiServer();
  const rounds = new FakeRounds(server, user.id);
  const receivedWrites: Schemas['ScoresWrite'][] = [];
  rounds.startRound({
    id: ROUND_ID,
    courseId: 'course-1',
    nines: [{ layoutId: null, pars: Array(9).fill(4) }],
    tee: null,
    startHole: 1,
    isCompetition: false,
    inviteCode: '',
    position: { lat: 0, lng: 0 },
    stamp: { deviceId: '', sequence: 0, editedAt: START_TIME, sentAt: START_TIME },
  });
  server.route('put', '/rounds/{round_id}/scores', ({ body, token }) => {
    const outcome = token ? (pendingOutcomes.shift() ?? 'ok') : 401;
    if (typeof outcome === 'number') throw new FakeApiError(outcome, 'failed');
    receivedWrites.push(body);
    const update = rounds.saveScores(ROUND_ID, body);
    if (outcome === 'lostResponse') throw new FakeApiError(504, 'failed');
    return update;
  });
  return { server, rounds, receivedWrites };
}

async function runScenario(scenarioSteps: Steps, scenarioOutcomes: Outcomes) {
  await AsyncStorage.clear();
  const pendingOutcomes = [...scenarioOutcomes];
  const { server, rounds, receivedWrites } = createUnreliableServer(pendingOutcomes);
  const apiUrl = await server.start();
  const reportError = jest.fn();
  const devices = ['phone', 'tablet'].map((name) => new Device(name, apiUrl, reportError));
  const expectedStrokes: Record<number, number> = {};
  try {
    for (const device of devices) await device.restart();
    for (const step of scenarioSteps) {
      jest.setSystemTime(Date.now() + 1000);
      if (step.action === 'duplicate') {
        const write = receivedWrites[step.index % receivedWrites.length];
        if (write) rounds.saveScores(ROUND_ID, write);
        continue;
      }
      const device = devices[step.deviceIndex]!;
      if (step.action === 'edit') {
        const score = { ...EMPTY_SCORE, playerId: user.id, hole: step.hole, strokes: step.strokes };
        await device.client.queue.enqueue(() => [{ kind: 'score', roundId: ROUND_ID, score }]);
        expectedStrokes[step.hole] = step.strokes;
        expect(device.listStrokes()[step.hole]).toBe(step.strokes);
      } else await (step.action === 'flush' ? device.client.queue.flush() : device.restart());
    }

    pendingOutcomes.length = 0;
    for (const device of devices) {
      await device.client.queue.flush();
      await device.restart();
      await device.client.queue.flush();
    }
    for (const device of devices) await device.client.refreshRound(ROUND_ID);

    const appliedEdits = rounds.appliedStamps.map(({ editedAt }) => editedAt);
    expect(getStrokesByHole(rounds.getRound(ROUND_ID).scores)).toEqual(expectedStrokes);
    expect(appliedEdits).toEqual([...new Set(appliedEdits)]);
    for (const device of devices) {
      expect([device.listStrokes(), device.client.queue.entries]).toEqual([expectedStrokes, []]);
    }
    expect(reportError).not.toHaveBeenCalled();
  } finally {
    devices.forEach((device) => device.client?.close());
    await server.stop();
  }
}

test('two devices always end with every latest edit on the server, applied once', async () => {
  jest.useFakeTimers({
    now: new Date(START_TIME),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  });

  await fc.assert(fc.asyncProperty(steps, outcomes, runScenario), { seed: 20270501, numRuns: 60 });
}, 120_000);

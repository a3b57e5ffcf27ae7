/** The real phone code against a production deployment, which backend/tests/outage starts. */
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { watchCoursePins, type CoursePins } from '@/features/pins';
import { addShot, finishRound, loadRounds, startRound, updateScore } from '@/features/rounds';
import { getConnection, type ApiClient } from '@/lib/api';
import { createApiClient } from '@/lib/api/client';
import { selectPin, type HoleReference } from '@/lib/golf/pins';

import { addCleanup } from '../cleanup';
import { createFakeServices } from '../fake-services';
import { listUnsentWrites } from '../round-app';

const SETUP = JSON.parse(String(process.env.OUTAGE_TEST_SETUP));
const HOLES_BY_PROCESS = {
  server: [1, 2, 3, 4],
  mysql: [5, 6, 7, 8],
  redis: [9, 10, 11, 12],
  worker: [13, 14, 15, 16],
};
const PROCESSES_NEEDED_FOR_WRITES = ['server', 'mysql'];

jest.setTimeout(400_000);

/** The timeout is shorter than the pins' periodic refetch, which would hide a lost event. */
function waitUntil(assertion: () => unknown) {
  return waitFor(assertion, { timeout: 60_000 });
}

function createClient(token: string): ApiClient {
  return createApiClient(SETUP.apiUrl, { getState: () => ({ token }), expire: async () => {} });
}

async function controlProcess(name: string, action: 'kill' | 'start'): Promise<void> {
  await axios.post(`${SETUP.controlUrl}/${name}/${action}`);
}

async function publishPin({ layoutId, holeNumber }: HoleReference): Promise<string | undefined> {
  const pins = await createClient(SETUP.staffToken).post('/courses/{course_id}/pins', {
    path: { course_id: SETUP.courseId },
    body: { placements: [{ ...SETUP.greenCentre, layoutId, holeNumber }] },
  });
  return pins[0]?.id;
}

async function launchRound() {
  const services = createFakeServices(SETUP.apiUrl);
  const { api, session, queryClient } = getConnection(services);
  queryClient.setQueryDefaults([], { gcTime: Infinity });
  const user = await createClient(SETUP.golferToken).get('/me');
  await session.start({ token: SETUP.golferToken, user });
  await loadRounds(services);
  const course = await api.get('/courses/{course_id}', { path: { course_id: SETUP.courseId } });
  const layoutIds = course.layouts.map(({ id }) => id);
  const roundId = await startRound({ course, layoutIds, tee: 'White', position: course });
  const firstHole = { layoutId: layoutIds[0]!, holeNumber: 1 };
  let coursePins: CoursePins;
  const stopWatching = watchCoursePins(services, course.id, (next) => (coursePins = next));
  addCleanup(async () => {
    stopWatching();
    await session.end();
    queryClient.clear();
  });
  return {
    api,
    roundId,
    firstHole,
    getPinId: () => selectPin(coursePins.pins, firstHole, coursePins.serverTimeMs)?.id,
    async playHole(hole: number) {
      await addShot(roundId, { hole, lat: course.lat, lng: course.lng, source: 'phone' });
      await updateScore(roundId, user.id, hole, { strokes: 4 });
      await updateScore(roundId, user.id, hole, { strokes: 5 });
    },
  };
}

test('every write and the latest pin arrive although each process is killed in turn', async () => {
  const { api, roundId, firstHole, getPinId, playHole } = await launchRound();
  const waitUntilSent = () => waitUntil(() => expect(listUnsentWrites()).toEqual([]));

  for (const [name, holes] of Object.entries(HOLES_BY_PROCESS)) {
    const [acknowledgedHole, inTransitHole, ...outageHoles] = holes;
    await playHole(acknowledgedHole!);
    await waitUntilSent();
    await Promise.all([playHole(inTransitHole!), controlProcess(name, 'kill')]);
    for (const hole of outageHoles) await playHole(hole);
    const canWrite = !PROCESSES_NEEDED_FOR_WRITES.includes(name);
    const outagePinId = canWrite ? await publishPin(firstHole) : undefined;

    await controlProcess(name, 'start');

    const expectedPinId = outagePinId ?? (await publishPin(firstHole));
    await waitUntil(() => expect(getPinId()).toBe(expectedPinId));
  }
  await finishRound(roundId);
  await waitUntilSent();

  const holes = Object.values(HOLES_BY_PROCESS).flat();
  expect(await api.get('/rounds/{round_id}', { path: { round_id: roundId } })).toMatchObject({
    state: 'finished',
    scores: holes.map((hole) => ({ hole, strokes: 5 })),
    shots: holes.map((hole) => ({ hole })),
  });
});

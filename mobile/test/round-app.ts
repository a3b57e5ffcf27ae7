import { waitFor } from '@testing-library/react-native';

import { loadRounds, startRound } from '@/features/rounds';
import { roundStore } from '@/features/rounds/store/round-store';

import { FakeRounds } from '../../dev/fakes/round-routes';
import { createCourse } from './factories/course';
import { createUser } from './factories/user';
import { createTestApp, TEST_TOKEN } from './test-app';

/** A test app whose round store is loaded and whose server has the round routes. */
export async function createRoundApp() {
  const user = createUser();
  const app = await createTestApp({ user });
  const rounds = new FakeRounds(app.server, user.id);
  await loadRounds(app.services);
  return {
    ...app,
    user,
    rounds,
    /** Signs in again, which reads the rounds and the queue from storage as a launch does. */
    async signIn(nextUser = user) {
      await app.session.end();
      await app.session.start({ token: TEST_TOKEN, user: nextUser });
      await loadRounds(app.services);
    },
  };
}

/** Starts 18 par 4 holes, and resolves to the round's id. */
export function startTestRound(options: Partial<Parameters<typeof startRound>[0]> = {}) {
  const course = createCourse();
  const layoutIds = course.layouts.map(({ id }) => id);
  return startRound({ course, layoutIds, tee: 'White', position: course, ...options });
}

export function listUnsentWrites() {
  return roundStore.getState().entries.map(({ write, refusalCode }) => [write.kind, refusalCode]);
}

export function waitUntilSent() {
  return waitFor(() => expect(listUnsentWrites()).toEqual([]));
}

import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { showToast, ToastHost } from '@/components/ui';
import { spacing } from '@/lib/theme';
import { addContentRoutes } from '@/test/content-routes';
import { createCourseDetail } from '@/test/factories/course-package';
import { createPosition } from '@/test/factories/geometry';
import { createRoundApp, startTestRound, waitUntilSent } from '@/test/round-app';

import { RoundScreen } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

const HOLE_VIEW = (
  <GestureHandlerRootView>
    <RoundScreen />
  </GestureHandlerRootView>
);

async function createPlayingApp() {
  const app = await createRoundApp();
  addContentRoutes(app.server);
  const roundId = await startTestRound({ course: createCourseDetail() });
  await waitUntilSent();
  return { ...app, roundId };
}

/** Opens Hole View with the golfer `x` metres to the right of the fairway. */
async function openHoleView(x: number) {
  const app = await createPlayingApp();
  app.render(HOLE_VIEW);
  await waitFor(() => {
    act(() => app.services.locationProvider.emitFix(createPosition(x, 100)));
    expect(screen.getByLabelText(/^Pin \d+ m/)).toBeVisible();
  });
  return app;
}

describe('the main distance', () => {
  it('has no notice while it is measured from the golfer', async () => {
    await openHoleView(0);

    expect(screen.queryByText('From the tee')).toBeNull();
  });

  it('says that it is from the tee while the golfer is far from the hole', async () => {
    await openHoleView(500);

    expect(screen.getByLabelText(/^Pin 275 m.*From the tee$/)).toBeVisible();
  });
});

test('no club is advised for a distance from the tee', async () => {
  await openHoleView(500);

  expect(screen.queryByText('Plays like')).toBeNull();
});

test('the Numbers button is disabled without location access', async () => {
  const app = await createPlayingApp();
  app.services.locationProvider.permission = { status: 'denied', canAskAgain: false };

  app.render(HOLE_VIEW);

  await screen.findByText('Location is off');
  expect(screen.getByRole('button', { name: 'Numbers' })).toBeDisabled();
});

describe('a toast', () => {
  it('is at the top, clear of the GPS status', async () => {
    await openHoleView(0);
    act(() => showToast({ message: 'Shot 1 marked' }));

    expect(render(<ToastHost />).root).toHaveStyle({ top: spacing.sm });
  });

  it('is hidden by a hole change, so that the new number shows', async () => {
    await openHoleView(0);
    act(() => showToast({ message: 'Shot 1 marked' }));

    fireEvent.press(screen.getByRole('button', { name: 'Next hole' }));

    expect(render(<ToastHost />).queryByText('Shot 1 marked')).toBeNull();
  });

  it('returns to the bottom after Hole View closes', async () => {
    await openHoleView(0);
    act(() => showToast({ message: 'Shot 1 marked' }));

    screen.unmount();

    expect(render(<ToastHost />).root).not.toHaveStyle({ top: spacing.sm });
  });
});

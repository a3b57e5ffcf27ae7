import { act } from '@testing-library/react-native';

import { createTestApp } from '@/test';

import { chooseGreen, useGreenChoiceCleanup, useGreenChoices } from './green-choices';

test('signing out forgets the chosen greens', async () => {
  const app = await createTestApp();
  chooseGreen({ layoutId: 'lake', holeNumber: 1 }, 'left');
  app.renderHook(useGreenChoiceCleanup);
  expect(useGreenChoices.getState().choices).toHaveLength(1);

  await act(() => app.session.end());

  expect(useGreenChoices.getState().choices).toEqual([]);
});

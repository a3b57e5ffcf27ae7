import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '@/test';

import { SupportScreen } from '.';

jest.mock('expo-router', () => jest.requireActual('@/test/mock-router'));

const QUESTION = 'The pin on Lake 7 looks wrong.';

async function pressDeleteOnUnsentMessage() {
  const app = await createTestApp();
  app.setOnline(false);
  app.render(<SupportScreen />);
  await screen.findByRole('button', { name: 'Try again' });
  fireEvent.changeText(screen.getByLabelText('Message'), QUESTION);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));
}

test('an unsent message stays when its deletion is cancelled', async () => {
  await pressDeleteOnUnsentMessage();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('an unsent message is deleted after confirmation', async () => {
  await pressDeleteOnUnsentMessage();

  fireEvent.press(screen.getByRole('button', { name: 'Delete message' }));

  await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
});

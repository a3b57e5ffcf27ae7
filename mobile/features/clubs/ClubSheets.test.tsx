import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/features/settings';
import { createTestApp } from '@/test';

import { StandardSetSheet } from './ClubSheets';

async function submitYards(text: string) {
  const app = await createTestApp();
  const onClose = jest.fn();
  updateSettings({ unit: 'yards' });
  app.server.route('post', '/me/clubs', () => ({ clubs: [], minShotCount: 5 }));
  app.render(<StandardSetSheet onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Distance (yd)'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onClose;
}

test.each(['', '43', '241'])('"%s" yards is refused with the allowed range', async (text) => {
  await submitYards(text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a distance from 44 to 240 yd.');
});

test.each(['44', '240'])('%s yards, a limit of that range, is saved', async (text) => {
  const onClose = await submitYards(text);

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

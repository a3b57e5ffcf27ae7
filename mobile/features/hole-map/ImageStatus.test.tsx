import { screen } from '@testing-library/react-native';

import { createTestApp } from '@/test';

import { ImageStatus } from './ImageStatus';

test('the loading notice appears only after a delay', async () => {
  const app = await createTestApp();

  app.render(<ImageStatus state="loading" onRetry={() => {}} />);

  expect(screen.queryByText(/Loading/)).toBeNull();
  expect(await screen.findByText(/Loading/, {}, { timeout: 5000 })).toBeVisible();
});

import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createTestApp } from '@/test';

import { CoverImage } from '.';

async function renderFailedImage() {
  const app = await createTestApp();
  app.render(<CoverImage url="/media/cover.webp" style={null} />);
  app.setOnline(false);
  act(() => screen.UNSAFE_getByType(Image).props.onError());
  return app;
}

test('an image that fails is replaced', async () => {
  await renderFailedImage();

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});

test('an image that failed offline is requested again after reconnecting', async () => {
  const app = await renderFailedImage();

  app.setOnline(true);

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(1);
});

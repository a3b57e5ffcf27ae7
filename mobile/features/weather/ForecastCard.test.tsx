import { fireEvent, screen } from '@testing-library/react-native';

import { getLocalTime } from '@/lib/i18n';
import { createTestApp } from '@/test';
import { createWeather, createWeatherDay } from '@/test/factories/weather';

import { ForecastCard } from '.';

const course = { id: 'course-1', name: 'Pine Lake' };
const today = createWeatherDay(getLocalTime(Date.now(), 'Asia/Seoul').day);

async function renderForecast(weather: Parameters<typeof createWeather>[0]) {
  const app = await createTestApp();
  app.server.route('get', '/courses/{course_id}/weather', () => createWeather(weather));
  app.render(<ForecastCard course={course} />);
  return app;
}

test('a course without a forecast says so', async () => {
  await renderForecast({ updatedAt: null });

  expect(await screen.findByText(/no forecast for this course/)).toBeVisible();
});

test('a forecast that cannot be refreshed stays on screen with its age', async () => {
  const updatedAt = new Date(Date.now() - 3 * 3_600_000).toISOString();
  const app = await renderForecast({ updatedAt, days: [today] });
  await screen.findByText('Today');
  screen.unmount();
  app.setOnline(false);
  await app.queryClient.refetchQueries();

  app.render(<ForecastCard course={course} />);

  expect(screen.getByText('Updated 3 hours ago')).toBeVisible();
});

test('a failed forecast loads on retry', async () => {
  const app = await createTestApp();
  app.server.fail('get', '/courses/{course_id}/weather', 503, 'unavailable');
  app.render(<ForecastCard course={course} />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  app.server.route('get', '/courses/{course_id}/weather', () => createWeather({ days: [today] }));

  fireEvent.press(retryButton);

  expect(await screen.findByText('19°')).toBeVisible();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestApp } from '@/test';

import { ReviewSheet } from '.';
import type { Review } from './queries';

const MY_REVIEW_PATH = '/courses/{course_id}/reviews/mine';

const review: Review = {
  id: 'review-1',
  courseId: 'course-1',
  courseName: 'Pine Lake',
  authorName: 'Mina',
  isMine: true,
  rating: 4,
  text: 'Quick greens.',
  createdAt: '2027-01-10T00:00:00Z',
  updatedAt: '2027-01-10T00:00:00Z',
};

async function openSheet(savedReview: Review | null = null) {
  const app = await createTestApp();
  const onClose = jest.fn();
  app.server.route('get', MY_REVIEW_PATH, () => savedReview);
  app.server.route('put', MY_REVIEW_PATH, ({ body }) => ({ ...review, ...body }));
  app.render(
    <ReviewSheet visible course={{ id: 'course-1', name: 'Pine Lake' }} onClose={onClose} />,
  );
  const field = await screen.findByLabelText('Your review (optional)');
  const listSavedBodies = () =>
    app.server.requests.filter(({ method }) => method === 'put').map(({ body }) => body);
  return { app, field, onClose, listSavedBodies };
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('an existing review fills the form', async () => {
  const { field } = await openSheet(review);

  expect(field).toHaveDisplayValue('Quick greens.');
  expect(screen.getByRole('radio', { name: '4 stars' })).toBeChecked();
});

test('posting without a rating asks for one', async () => {
  await openSheet();

  pressButton('Post review');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a rating first');
});

test('text over 1,000 characters is kept and flagged', async () => {
  const { field } = await openSheet(review);

  fireEvent.changeText(field, 'a'.repeat(1002));

  expect(screen.getByRole('alert')).toHaveTextContent('Too long by 2 characters');
  expect(field).toHaveDisplayValue('a'.repeat(1002));
});

test('1,000 emoji fit, as they do on the server', async () => {
  const { field, onClose, listSavedBodies } = await openSheet(review);
  const text = '🏌'.repeat(1000);
  fireEvent.changeText(field, text);

  pressButton('Save changes');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(listSavedBodies()).toEqual([{ rating: 4, text }]);
});

test('a failed save shows its cause and keeps the text', async () => {
  const { app, field } = await openSheet(review);
  fireEvent.changeText(field, 'Slow today.');
  app.setOnline(false);

  pressButton('Save changes');

  expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
  expect(field).toHaveDisplayValue('Slow today.');
});

test('closing with unsaved text asks first', async () => {
  const { field, onClose } = await openSheet();
  fireEvent.changeText(field, 'Lovely');

  pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('closing without changes does not ask', async () => {
  const { onClose } = await openSheet(review);

  pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

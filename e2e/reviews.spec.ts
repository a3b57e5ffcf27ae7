import { createGolfer, expect, test, type Account } from './support';
import { findCourseId } from './support/courses';
import { getButton } from './support/locators';

async function saveReview(author: Account, courseName: string, text: string): Promise<string> {
  const courseId = await findCourseId(author, courseName);
  await author.api.put('/courses/{course_id}/reviews/mine', {
    path: { course_id: courseId },
    body: { rating: 3, text },
  });
  return courseId;
}

test('a posted review appears and counts towards the rating', async ({ launchApp, golfer }) => {
  const courseId = await findCourseId(golfer, 'Willow Bend');
  const course = await golfer.api.get('/courses/{course_id}', { path: { course_id: courseId } });
  const { page } = await launchApp({ path: `/course/${courseId}` });
  await getButton(page, 'Write review').click();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('textbox').fill('Greens <b>ran</b> true.');

  await getButton(page, 'Post review').click();

  await expect(
    page.getByRole('img', { name: `from ${course.reviewCount + 1} review` }),
  ).toBeVisible();
  await expect(page.getByText('Greens <b>ran</b> true.')).toBeVisible();
});

test('a review is edited from My reviews', async ({ launchApp, golfer }) => {
  await saveReview(golfer, 'Crane Valley', 'Slow round.');
  const { page } = await launchApp({ path: '/my-reviews' });
  await getButton(page, 'Edit your review of Crane Valley').click();
  await page.getByRole('textbox').fill('Much quicker this time.');

  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Much quicker this time.')).toBeVisible();
});

test('a review is deleted after confirmation', async ({ launchApp, golfer }) => {
  await saveReview(golfer, 'Crane Valley', 'Slow round.');
  const { page } = await launchApp({ path: '/my-reviews' });
  await getButton(page, 'Edit your review of Crane Valley').click();
  await getButton(page, 'Delete').click();

  await getButton(page, 'Delete review').click();

  await expect(page.getByText('No reviews yet')).toBeVisible();
});

test('a reported review is hidden from the reporter', async ({ launchApp }) => {
  const courseId = await saveReview(await createGolfer('Ad Bot'), 'Silver Birch', 'Cheap balls!');
  const { page } = await launchApp({ path: `/course/${courseId}/reviews` });
  await getButton(page, 'Report the review by Ad Bot').click();
  await page.getByRole('radio', { name: 'Spam or advert' }).click();

  await getButton(page, 'Send report').click();

  await expect(page.getByText('Thanks. The review was reported.')).toBeVisible();
  await expect(page.getByText('Cheap balls!')).toBeHidden();
});

test('scrolling the reviews loads the second page', async ({ launchApp, course, golfer }) => {
  const { items } = await golfer.api.get('/courses/{course_id}/reviews', {
    path: { course_id: course.id },
    query: { limit: 100 },
  });
  const { page } = await launchApp({ path: `/course/${course.id}` });
  await getButton(page, /^Read all \d+ reviews/).click();
  const reportButtons = getButton(page, /^Report the review/);

  await expect(async () => {
    await reportButtons.last().scrollIntoViewIfNeeded();
    expect(await reportButtons.count()).toBe(items.length);
  }).toPass();
});

import { expect, test } from './support';
import { getCourseRow, listCourseRows } from './support/courses';
import { getButton } from './support/locators';

for (const [text, expectedName] of [
  ['pinelake country club', 'Pine Lake'],
  ['ㅍㅇㄹㅇㅋ', 'Pine Lake'],
  ['hai au', 'Hải Âu Dunes'],
  ['jeju', 'Basalt Links'],
] as const) {
  test(`searching for "${text}" finds ${expectedName}`, async ({ launchApp }) => {
    const { page } = await launchApp({ path: '/courses' });

    await page.getByRole('searchbox').fill(text);

    await expect(listCourseRows(page)).toHaveText([new RegExp(expectedName)]);
  });
}

test('a row has the region, hole count, rating, map coverage and distance', async ({
  launchApp,
}) => {
  const { page } = await launchApp({ path: '/courses' });

  await expect(getCourseRow(page, 'Granite Ridge')).toHaveAccessibleName(
    /Gyeonggi · 18 holes, Rated \d\.\d from \d+ reviews, GPS maps, [\d.]+ km/,
  );
});

test('the country filter lists only that country', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/courses' });

  await page.getByRole('radio', { name: 'Thailand' }).click();

  await expect(listCourseRows(page)).toHaveText([/Lotus River/]);
});

test('a search without a match in one country can be widened', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/courses' });
  await page.getByRole('radio', { name: 'Japan' }).click();
  await page.getByRole('searchbox').fill('lotus');

  await getButton(page, 'Search all countries').click();

  await expect(listCourseRows(page)).toHaveText([/Lotus River/]);
});

test('a percent sign is searched as text', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/courses' });

  await page.getByRole('searchbox').fill('%');

  await expect(page.getByText('No courses found')).toBeVisible();
});

test('a search that opened a course is offered again after a restart', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/courses' });
  const { page } = phone;
  await page.getByRole('searchbox').fill('granite');
  await expect(listCourseRows(page)).toHaveCount(1);
  await listCourseRows(page).click();
  await phone.open('/courses');

  await getButton(page, 'granite').click();

  await expect(listCourseRows(page)).toHaveText([/Granite Ridge/]);
});

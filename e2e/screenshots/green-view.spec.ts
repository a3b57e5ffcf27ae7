import { expect, getCourse, getGreenPath, test } from '../support';

test('Green View with a scan', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: getGreenPath(course, 1) });
  await expect(phone.page.getByRole('img', { name: 'Slope map of the green' })).toBeVisible();
  await phone.screenshot('green-top');

  await phone.page.getByRole('radio', { name: '3D' }).click();
  await phone.page.getByRole('button', { name: 'Turn right' }).click();
  await phone.screenshot('green-3d');
});

test('Green View without slope data', async ({ launchApp }) => {
  const phone = await launchApp({ path: getGreenPath(await getCourse('Willow Bend'), 1) });
  await expect(phone.page.getByText('There is no slope data')).toBeVisible();
  await phone.screenshot('green-no-slopes', { variants: false });
});

test('Green View of an unmapped hole', async ({ launchApp, course }) => {
  const phone = await launchApp({ path: `/course/${course.id}/green?layoutId=none&holeNumber=1` });
  await expect(phone.page.getByText('This green isn’t mapped')).toBeVisible();
  await phone.screenshot('green-unmapped', { variants: false });
});

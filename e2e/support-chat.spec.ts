import { randomUUID } from 'node:crypto';

import { expect, test } from './support';
import { sendSupportMessage, sendSupportReply } from './support/account';
import { getButton } from './support/locators';

const QUESTION = 'The pin on Lake 7 looks wrong.';
const REPLY = 'Thank you. It is corrected now.';

test('a message is delivered and its reply arrives live', async ({ launchApp, golfer }) => {
  const { page } = await launchApp({ path: '/support' });

  await sendSupportMessage(page, QUESTION);
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await sendSupportReply(golfer, REPLY);

  await expect(page.getByText(REPLY)).toBeVisible();
  await expect(page.getByText(QUESTION)).toHaveCount(1);
});

test('a reply shows a badge until the chat is opened', async ({ launchApp, golfer }) => {
  await golfer.api.put('/support/messages/{message_id}', {
    path: { message_id: randomUUID() },
    body: { text: QUESTION },
  });
  const { page } = await launchApp({ path: '/my-page' });
  await expect(getButton(page, 'Support, Ask us anything')).toBeVisible();

  await sendSupportReply(golfer, REPLY);
  await expect(page.getByRole('tab', { name: 'My page' })).toContainText('1');
  await getButton(page, 'Support, 1 new reply').click();
  await expect(page.getByText(REPLY)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Support, Ask us anything')).toBeVisible();
});

test('a message written offline survives a restart and is sent on retry', async ({
  launchApp,
  golfer,
}) => {
  const phone = await launchApp({ path: '/support' });
  const { page } = phone;
  await expect(page.getByText('How can we help?')).toBeVisible();
  await phone.setOnline(false);

  await sendSupportMessage(page, QUESTION);
  await expect(page.getByText(/· Not sent$/)).toBeVisible();
  await phone.open('/support');
  await phone.setOnline(true);
  await expect(page.getByText(/· Not sent$/)).toBeVisible();
  await getButton(page, 'Try again').click();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect((await golfer.api.get('/support/messages')).items).toMatchObject([{ text: QUESTION }]);
});

test('an unsent draft is still there after a restart', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/support' });
  const field = phone.page.getByLabel('Message', { exact: true });

  await field.fill(QUESTION);
  await phone.open('/support');

  await expect(field).toHaveValue(QUESTION);
});

test('the e-mail and phone contacts come from the server', async ({ launchApp }) => {
  const { page } = await launchApp({ path: '/support' });

  await expect(getButton(page, 'E-mail support@pinward.example')).toBeVisible();
  await expect(getButton(page, 'Call +82 2-000-0000')).toBeVisible();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openURL } from 'expo-linking';
import { Linking } from 'react-native';

import { createTestApp } from '@/test';

import { ArticleBody } from './ArticleBody';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

async function renderMarkdown(markdown: string) {
  (await createTestApp()).render(<ArticleBody markdown={markdown} />);
}

beforeEach(() => jest.clearAllMocks());

test('an https link opens', async () => {
  await renderMarkdown('[Rules](https://example.com/rules)');

  fireEvent.press(screen.getByText('Rules'));

  expect(openURL).toHaveBeenCalledWith('https://example.com/rules');
});

test('a link with another scheme does not open', async () => {
  await renderMarkdown('[Rules](intent://rules)');

  fireEvent.press(screen.getByText('Rules'));

  expect(openURL).not.toHaveBeenCalled();
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('a heading is a heading for the screen reader', async () => {
  await renderMarkdown('## Slope\n\nWalk the line.');

  expect(screen.getByRole('heading')).toHaveTextContent('Slope');
});

test('HTML is shown as text', async () => {
  await renderMarkdown('<b>Fore</b>');

  expect(screen.getByText('<b>Fore</b>')).toBeVisible();
});

test.each([
  ['https://example.com/green.jpg', 1],
  ['/media/green.jpg', 1],
  ['http://example.com/green.jpg', 0],
])('the image %s is loaded %i times and keeps its caption', async (url, expectedCount) => {
  await renderMarkdown(`![The ninth green](${url})`);

  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(expectedCount);
  expect(screen.getByText('The ninth green')).toBeVisible();
});

import { render, screen } from '@testing-library/react-native';

import { ThemeProvider, useTheme } from '@/lib/theme';

import { Sheet, Text } from '.';

function ThemeName() {
  return <Text>{useTheme().mode}</Text>;
}

test('a sheet opened from imagery has the light theme of the app', () => {
  render(
    <ThemeProvider mode="light">
      <ThemeProvider mode="dark">
        <Sheet visible title="Weather" onClose={jest.fn()}>
          <ThemeName />
        </Sheet>
      </ThemeProvider>
    </ThemeProvider>,
  );

  expect(screen.getByText('light')).toBeOnTheScreen();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, View } from 'react-native';

import { ThemeProvider, useTheme } from '@/lib/theme';

import { Dialog, Sheet, Text } from '.';
import { Overlay } from './Overlay';

function SheetWithDialog() {
  const [isAsking, setIsAsking] = useState(true);
  return (
    <Sheet visible title="Review" onClose={jest.fn()}>
      <Text>Draft</Text>
      <Dialog
        visible={isAsking}
        title="Discard?"
        message="It is not saved."
        confirmLabel="Discard"
        onConfirm={jest.fn()}
        onCancel={() => setIsAsking(false)}
      />
    </Sheet>
  );
}

test('a dialog over a sheet shares its native modal and hides it from screen readers', () => {
  render(<SheetWithDialog />);

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  expect(screen.queryByText('Draft')).toBeNull();
});

test('the back button closes the dialog and leaves the sheet', () => {
  render(<SheetWithDialog />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Discard?')).toBeNull();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('a sheet that replaces another is presented after that one is dismissed', () => {
  jest.useFakeTimers();
  const createSheet = (title: string) => (
    <View>
      <Sheet key={title} visible title={title} onClose={jest.fn()}>
        {null}
      </Sheet>
    </View>
  );
  render(createSheet('Add a club'));

  screen.rerender(createSheet('7 iron'));

  expect(screen.queryByText('7 iron')).toBeNull();
  act(() => jest.runOnlyPendingTimers());
  expect(screen.getByText('7 iron')).toBeOnTheScreen();
});

test('an overlay opened from imagery has the light theme of the app', () => {
  const ThemeName = () => <Text>{useTheme().mode}</Text>;

  render(
    <ThemeProvider mode="light">
      <ThemeProvider mode="dark">
        <Overlay label="Weather" onClose={jest.fn()}>
          <ThemeName />
        </Overlay>
      </ThemeProvider>
    </ThemeProvider>,
  );

  expect(screen.getByText('light')).toBeOnTheScreen();
});

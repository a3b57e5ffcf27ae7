import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { Sheet } from '.';

function requestCloseWithUnsavedChanges() {
  const onClose = jest.fn();
  render(
    <Sheet visible hasUnsavedChanges title="Edit name" onClose={onClose}>
      {null}
    </Sheet>,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  return onClose;
}

test('a sheet with unsaved changes stays open after "Keep editing"', () => {
  const onClose = requestCloseWithUnsavedChanges();

  fireEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

  expect(screen.getByText('Edit name')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet with unsaved changes closes after "Discard"', () => {
  const onClose = requestCloseWithUnsavedChanges();

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

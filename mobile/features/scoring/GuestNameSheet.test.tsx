import { fireEvent, render, screen } from '@testing-library/react-native';

import { GuestNameSheet } from './GuestNameSheet';

test('closing the sheet with a typed name asks first', () => {
  const onClose = jest.fn();
  render(<GuestNameSheet onSubmit={jest.fn()} onClose={onClose} />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Jun');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  expect(onClose).not.toHaveBeenCalled();
});

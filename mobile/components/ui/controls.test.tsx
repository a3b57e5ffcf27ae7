import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { spacing } from '@/lib/theme';

import { Button, SegmentedControl, showToast, Stepper, TextField, ToastHost } from '.';

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('a loading button is busy and ignores a press', () => {
  const onPress = jest.fn();
  render(<Button loading label="Save" onPress={onPress} />);

  pressButton('Save');

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
  expect(onPress).not.toHaveBeenCalled();
});

test('the error of a field is announced to the screen reader', () => {
  render(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});

test('a segmented control exposes its selection', () => {
  const options = [
    { value: 'top', label: 'Top' },
    { value: 'side', label: 'Side' },
  ];
  render(<SegmentedControl label="View" options={options} value="side" onChange={jest.fn()} />);

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Side');
});

test('a stepper changes its value by one', () => {
  const onChange = jest.fn();
  render(<Stepper label="Putts" value={2} min={0} max={10} onChange={onChange} />);

  pressButton('Decrease Putts');

  expect(onChange).toHaveBeenCalledWith(1);
});

test('a stepper at its maximum cannot be increased', () => {
  render(<Stepper label="Putts" value={10} min={0} max={10} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase Putts' })).toBeDisabled();
});

test('the error of a text field replaces its hint', () => {
  render(<TextField label="Name" hint="As on your scorecard" error="Enter a name" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  expect(screen.queryByText('As on your scorecard')).toBeNull();
});

test('Undo on a toast calls its handler and hides the toast', () => {
  const onUndo = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Shot deleted', onUndo }));

  pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Shot deleted')).toBeNull();
});

test('a toast hides itself', () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => showToast({ message: 'Saved' }));

  act(() => jest.runOnlyPendingTimers());

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast is at the top of the screen while the keyboard covers the bottom', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  render(<ToastHost />);

  act(() => showToast({ message: 'Code sent' }));

  expect(screen.root).toHaveStyle({ top: spacing.sm });
});

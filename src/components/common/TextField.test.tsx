import { act, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

function hasCheck(value: string) {
  render(<TextField label="Wunsch 1" value={value} onChangeText={jest.fn()} maxCharacters={5} />);
  return screen.UNSAFE_queryAllByProps({ name: 'checkmark-circle' }).length > 0;
}

test('text at the limit gets a check', () => {
  expect(hasCheck('Weite')).toBe(true);
});

test('text over the limit gets no check', () => {
  expect(hasCheck('Weiter')).toBe(false);
});

test('a field in a dialog takes focus only after a delay', () => {
  render(
    <Dialog title="Neues Wort" onDismiss={jest.fn()}>
      <TextField label="Wort" value="" onChangeText={jest.fn()} maxCharacters={5} autoFocus />
    </Dialog>,
  );
  expect(screen.getByLabelText('Wort')).toHaveProp('autoFocus', false);

  act(() => jest.advanceTimersByTime(200));

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});

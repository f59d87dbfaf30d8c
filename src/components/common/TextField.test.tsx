import { render, screen } from '@testing-library/react-native';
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

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { ConfirmDialog, ListRow, LoadingState, Notice, SwitchRow, TextField, ToastHost } from '.';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const FIELD_PROPS = { label: 'Wunsch 1', value: '', onChangeText: jest.fn(), maxCharacters: 5 };

beforeEach(() => announce.mockClear());

test("a field's error is announced", () => {
  render(<TextField {...FIELD_PROPS} error="Hier fehlt ein Wunsch." />);

  expect(announce.mock.calls).toEqual([['Hier fehlt ein Wunsch.']]);
});

test('text over the limit is announced once, not on every keystroke', () => {
  render(<TextField {...FIELD_PROPS} value="Mehr Z" />);

  screen.rerender(<TextField {...FIELD_PROPS} value="Mehr Ze" />);

  expect(announce.mock.calls).toEqual([['Der Text ist zu lang. Bitte kürze ihn.']]);
});

test.each([
  ['error', 1],
  ['primary', 0],
] as const)('a notice of the tone %s is announced %i times', (tone, expectedCount) => {
  render(<Notice icon="alert-circle-outline" tone={tone} text="Ein Hinweis" />);

  expect(announce).toHaveBeenCalledTimes(expectedCount);
});

test('a repeated toast is announced again', () => {
  render(<ToastHost />);

  act(() => Toast.show({ type: 'error', text1: 'Ein Fehler' }));
  act(() => Toast.hide());
  act(() => Toast.show({ type: 'error', text1: 'Ein Fehler' }));

  expect(announce).toHaveBeenCalledTimes(2);
});

test('a locked row has its detail and the lock as its value', () => {
  render(
    <ListRow icon="book-outline" label="Monate" detail="Zwölf Seiten" locked onPress={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name: 'Monate' })).toHaveAccessibilityValue({
    text: 'Zwölf Seiten, Gehört zur Freischaltung',
  });
});

test('a switch row is one switch that toggles on a press', () => {
  const onChange = jest.fn();
  render(<SwitchRow icon="pulse-outline" label="Vibration" value onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { checked: true }));

  expect(onChange.mock.calls).toEqual([[false]]);
});

test('the loading state has a label', () => {
  render(<LoadingState />);

  expect(screen.getByRole('progressbar', { name: 'Wird geladen' })).toBeOnTheScreen();
});

test('the escape gesture dismisses a dialog without cancelling it', () => {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn(), onDismiss: jest.fn() };
  render(<ConfirmDialog title="Titel" message="Text" confirmLabel="Ja" {...handlers} />);

  fireEvent(screen.getByRole('heading'), 'accessibilityEscape');

  expect(handlers.onDismiss).toHaveBeenCalledTimes(1);
  expect(handlers.onCancel).not.toHaveBeenCalled();
});

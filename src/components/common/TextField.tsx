import {
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { MAX_INPUT_SIZE } from '../../constants/limits';
import { IsInDialogContext } from '../../contexts/DialogContext';
import { useTheme } from '../../contexts/ThemeContext';
import { countCharacters, isBlank } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes, spacing, textVariants } from '../../theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { CharacterCounter } from './CharacterCounter';
import { Icon } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  /** The question above the field, and its name for screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The limit in graphemes. Longer text is kept and flagged, never cut. */
  maxCharacters: number;
  /** The field's height when empty. It grows with its text. */
  minLines?: number;
  hideLabel?: boolean;
  error?: string;
  ref?: Ref<TextInput | null>;
}

/** Android shows no keyboard for a field that takes focus before its dialog's window has it. */
const DIALOG_FOCUS_DELAY_MS = 150;

export function TextField({
  label,
  value,
  onChangeText,
  maxCharacters,
  minLines = 1,
  hideLabel = false,
  error,
  multiline = true,
  editable = true,
  autoFocus = false,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isInDialog = useContext(IsInDialogContext);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useAnnouncement(error);

  useEffect(() => {
    if (!autoFocus || !isInDialog) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), DIALOG_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus, isInDialog]);

  const idleColor = editable ? colors.outline : colors.border;
  const validColor = isFocused ? colors.primary : idleColor;
  const borderColor = error === undefined ? validColor : colors.error;
  const isEmphasized = isFocused || error !== undefined;
  const hasCheck = !isEmphasized && !isBlank(value) && countCharacters(value) <= maxCharacters;

  const handleChangeText = (text: string): void => {
    if (text.length > MAX_INPUT_SIZE && text.length > value.length) {
      Toast.show({
        type: 'error',
        text1: 'Dieser Text ist viel zu lang für das Feld. Füge ihn bitte in Teilen ein.',
      });
      return;
    }
    onChangeText(text);
  };

  return (
    <View style={styles.field}>
      {!hideLabel && (
        <View style={styles.labelRow} aria-hidden>
          <AppText style={styles.label}>{label}</AppText>
          <View style={styles.check}>
            {hasCheck && <Icon name="checkmark-circle" size={sizes.iconSmall} color="primary" />}
          </View>
        </View>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        multiline={multiline}
        scrollEnabled={!multiline}
        editable={editable}
        autoFocus={autoFocus && !isInDialog}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            minHeight: minLines * textVariants.body.lineHeight + 2 * spacing.md,
            color: colors.text,
            backgroundColor: editable ? colors.surface : colors.background,
            borderColor,
          },
          isEmphasized && [styles.emphasized, { outlineColor: borderColor }],
        ]}
        {...inputProps}
      />
      {error !== undefined && (
        <AppText variant="caption" color="error" role="alert">
          {error}
        </AppText>
      )}
      <CharacterCounter text={value} maxCharacters={maxCharacters} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  check: { width: sizes.iconSmall },
  input: {
    ...textVariants.body,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    textAlignVertical: 'top',
  },
  emphasized: { outlineStyle: 'solid', outlineWidth: 1 },
});

import { useState, type ReactNode } from 'react';
import {
  get,
  useController,
  useFormState,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { defineThemedStyles, inputTextStyle, maxFontScale, usePalette } from '../theme';
import { FieldFrame, useFieldBoxStyles, type FieldProps } from './FieldFrame';

const verbatimInput = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill of each kind of text. */
const inputKinds = {
  text: {},
  multiline: { multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...verbatimInput, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  url: { ...verbatimInput, inputMode: 'url' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} as const satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues>
  extends
    FieldProps<Values, string | null | undefined>,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'autoFocus'
      | 'autoCapitalize'
      | 'autoComplete'
      | 'enterKeyHint'
      | 'onSubmitEditing'
    > {
  kind?: keyof typeof inputKinds;
}

type TextControlProps<Values extends FieldValues> = Omit<TextFieldProps<Values>, 'hint'> &
  Pick<TextInputProps, 'maxLength' | 'selectTextOnFocus' | 'style'>;

/** The input of a `TextField`, for a row that shows the label and the error itself. */
export function TextControl<Values extends FieldValues>({
  control,
  name,
  label,
  kind = 'text',
  style,
  ...inputProps
}: TextControlProps<Values>): ReactNode {
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const value: string | null | undefined = field.value;
  return (
    <TextInput
      ref={field.ref}
      aria-label={label}
      value={value ?? ''}
      onChangeText={field.onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={usePalette().textMuted}
      style={[
        boxStyles.box,
        styles.input,
        kind === 'multiline' && styles.multiline,
        isFocused && boxStyles.focused,
        fieldState.invalid && boxStyles.invalid,
        style,
      ]}
      {...inputKinds[kind]}
      {...inputProps}
    />
  );
}

export function TextField<Values extends FieldValues>({
  hint,
  ...controlProps
}: TextFieldProps<Values>): ReactNode {
  const { control, name, label } = controlProps;
  const { errors } = useFormState({ control, name });
  const error: FieldError | undefined = get(errors, name);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextControl {...controlProps} />
    </FieldFrame>
  );
}

const useStyles = defineThemedStyles(palette => ({
  input: {
    ...inputTextStyle,
    color: palette.text,
  },
  // Past `maxHeight` the field scrolls to its caret, which stays above the keyboard.
  multiline: { minHeight: 112, maxHeight: 180 },
}));

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import {
  defineThemedStyles,
  inputTextStyle,
  maxFontScale,
  radii,
  spacing,
  touchTargetSize,
  usePalette,
} from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline } from './Stack';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // In a `Layer`, `value` arrives one commit after the edit. `TextInput` would restore the previous
  // text in between, which moves the caret and ends the keyboard's composition.
  const [edit, setEdit] = useState<{ previousValue: string; text: string }>();
  if (edit && edit.previousValue !== value) setEdit(undefined);

  function changeText(text: string): void {
    setEdit({ previousValue: value, text });
    onChange(text);
  }

  return (
    <Inline style={styles.field}>
      <Icon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={usePalette().textMuted}
        value={edit?.text ?? value}
        onChangeText={changeText}
        maxFontSizeMultiplier={maxFontScale}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Inline>
  );
}

const useStyles = defineThemedStyles(palette => ({
  field: { paddingLeft: spacing.md, borderRadius: radii.control, backgroundColor: palette.subtle },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: touchTargetSize,
    ...inputTextStyle,
    color: palette.text,
  },
}));

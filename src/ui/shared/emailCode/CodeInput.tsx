import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { emailCodeLength } from '@stickside/contract';

import { Inline, Typography } from '../components';
import { defineThemedStyles, radii } from '../theme';

interface CodeInputProps {
  value: string;
  isInvalid: boolean;
  onChange: (digits: string) => void;
}

/** Six boxes under one transparent field, which takes typing, pasting and the keyboard's autofill. */
export function CodeInput({ value, isInvalid, onChange }: CodeInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <Inline aria-hidden>
        {Array.from({ length: emailCodeLength }, (_value, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === value.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Typography variant="title">{value.charAt(index)}</Typography>
          </View>
        ))}
      </Inline>
      <TextInput
        aria-label={t('emailCode.code')}
        value={value}
        // `maxLength` would truncate a pasted "123 456" before its space is removed.
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, emailCodeLength))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = defineThemedStyles(palette => ({
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  activeBox: { borderWidth: 2, borderColor: palette.primary },
  invalidBox: { borderColor: palette.absent },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));

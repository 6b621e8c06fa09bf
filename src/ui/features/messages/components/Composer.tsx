import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput } from 'react-native';

import { maxMessageLength } from '@stickside/contract';
import { Caption, Icon, Inline, Touchable } from '@ui/shared/components';
import { useFieldBoxStyles } from '@ui/shared/forms';
import {
  defineThemedStyles,
  inputTextStyle,
  maxFontScale,
  radii,
  spacing,
  usePalette,
} from '@ui/shared/theme';

import { useComposer } from '../hooks/useComposer';
import { AcceptRulesSheet } from './RulesSheet';

/** The length from which the character count is shown. */
const characterCountThreshold = 0.9 * maxMessageLength;

interface ComposerProps {
  teamId: string;
  hasAcceptedRules: boolean;
}

export function Composer({ teamId, hasAcceptedRules }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const palette = usePalette();
  const { text, setText, isSending, canSend, sendText } = useComposer(teamId);
  const [isRulesSheetOpen, setIsRulesSheetOpen] = useState(false);

  function sendAfterAcceptance(): void {
    setIsRulesSheetOpen(false);
    sendText();
  }

  return (
    <>
      {text.length >= characterCountThreshold && (
        <Caption>
          {t('messages.characterCount', { characterCount: text.length, limit: maxMessageLength })}
        </Caption>
      )}
      <Inline>
        <TextInput
          multiline
          aria-label={t('messages.composer')}
          placeholder={t('messages.composer')}
          placeholderTextColor={palette.textMuted}
          value={text}
          onChangeText={setText}
          maxLength={maxMessageLength}
          maxFontSizeMultiplier={maxFontScale}
          style={[boxStyles.box, styles.input]}
        />
        <Touchable
          aria-label={t('messages.send')}
          aria-busy={isSending}
          disabled={!canSend}
          onPress={hasAcceptedRules ? sendText : () => setIsRulesSheetOpen(true)}
          style={[styles.button, canSend && styles.enabledButton]}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={palette.primary} />
          ) : (
            <Icon name="send" size={22} color={canSend ? 'onPrimary' : 'outline'} />
          )}
        </Touchable>
      </Inline>
      {isRulesSheetOpen && (
        <AcceptRulesSheet
          onAccepted={sendAfterAcceptance}
          onClose={() => setIsRulesSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = defineThemedStyles(palette => ({
  input: {
    flex: 1,
    maxHeight: 128,
    paddingVertical: spacing.md,
    ...inputTextStyle,
    color: palette.text,
  },
  button: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.subtle,
  },
  enabledButton: { backgroundColor: palette.primary },
}));

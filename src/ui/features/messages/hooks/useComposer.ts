import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createId } from '@data/createId';
import type { Message } from '@stickside/contract';
import { useRouteMutation, useSetRouteData } from '@ui/shared/api';
import { useToast, useConfirmDiscard } from '@ui/shared/feedback';
import { translateError } from '@ui/shared/i18n';

interface ComposerState {
  text: string;
  setText: (text: string) => void;
  isSending: boolean;
  canSend: boolean;
  sendText: () => void;
}

/** The text stays until the server has saved it, and after a failure it is sent with the same id. */
export function useComposer(teamId: string): ComposerState {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setRouteData = useSetRouteData();
  const { showToast } = useToast();
  const confirmDiscard = useConfirmDiscard();
  const [text, setText] = useState('');
  const params = { id: teamId };
  const body = text.trim();

  function cacheMessage(message: Message): void {
    setRouteData('listMessages', { params, query: {} }, page =>
      page?.items.every(({ id }) => id !== message.id)
        ? { ...page, items: [message, ...page.items] }
        : page,
    );
  }

  const { mutate, isPending, isError, variables } = useRouteMutation('sendMessage', {
    invalidates: ['listMessages', 'listConversations'],
    onSuccess(message, request) {
      cacheMessage(message);
      // What was typed during the request stays.
      setText(current => current.replace(request.body.body, '').trimStart());
    },
    onError: error =>
      showToast({
        kind: 'error',
        message: t('messages.sendFailed', { reason: translateError(t, error) }),
      }),
  });

  usePreventRemove(body !== '', ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  return {
    text,
    setText,
    isSending: isPending,
    canSend: body !== '' && !isPending,
    sendText() {
      const isRetry = isError && variables.body.body === body;
      mutate(isRetry ? variables : { params, body: { id: createId(), body } });
    },
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useConfirmDiscard } from '@ui/shared/feedback';

import { useSendMessageMutation } from './messageQueries';

interface ComposerState {
  text: string;
  setText: (text: string) => void;
  isSending: boolean;
  canSend: boolean;
  sendText: () => void;
}

/** Keeps `text` until the server has saved it. A retry with the same `text` reuses the message's id. */
export function useComposer(teamId: string): ComposerState {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [text, setText] = useState('');
  const body = text.trim();
  // Removes only `sentBody`, to keep text that was entered while the request was pending.
  const { mutate, isPending } = useSendMessageMutation(teamId, sentBody =>
    setText(current => current.replace(sentBody, '').trimStart()),
  );

  usePreventRemove(body !== '', ({ data }) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  return {
    text,
    setText,
    isSending: isPending,
    canSend: body !== '' && !isPending,
    sendText: () => mutate({ body }),
  };
}

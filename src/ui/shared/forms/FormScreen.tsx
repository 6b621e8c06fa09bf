import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../components';
import { useToast, useConfirmDiscard } from '../feedback';
import { useIsUploading } from '../files/fileQueries';
import { QueryContent, Screen, ScrollContent, TitleHeader } from '../layout';
import { useFormSubmit, type FormSubmitOptions } from './formHooks';

interface FormScreenProps<Input extends FieldValues, Output, Result> extends Omit<
  FormSubmitOptions<Input, Output, Result>,
  'onInvalid'
> {
  title: string;
  subtitle?: string;
  /** Beside the back button, such as a Delete button. */
  action?: ReactNode;
  submitLabel?: string;
  children: ReactNode;
}

/** A form as a screen. It confirms before discarding changes, and by default goes back once saved. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  form,
  onSubmit,
  getConfirmation,
  onSaved,
  submitLabel,
  children,
  ...headerProps
}: FormScreenProps<Input, Output, Result>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { showToast } = useToast();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const isUploading = useIsUploading();
  const isSaved = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  const submitForm = useFormSubmit({
    form,
    onSubmit,
    getConfirmation,
    onSaved(result) {
      isSaved.current = true;
      // Without focus, navigating would close or replace another screen.
      if (!navigation.isFocused()) showToast({ message: t('common.saved') });
      else if (onSaved) onSaved(result);
      else navigation.goBack();
    },
    // The invalid field may be scrolled out of view.
    onInvalid: () => showToast({ kind: 'error', message: t('errors.invalidInput') }),
  });

  return (
    <Screen
      header={<TitleHeader {...headerProps} />}
      footer={
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={isSubmitting}
          isDisabled={isUploading}
          onPress={submitForm}
        />
      }
    >
      <ScrollContent gap="lg">{children}</ScrollContent>
    </Screen>
  );
}

/** Replaces an edit form while `query.data` is undefined. */
export function PendingFormScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  return (
    <Screen header={<TitleHeader title={title} />}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, Caption } from '../components';
import { useConfirmDiscard } from '../feedback';
import { ScrollContent, Sheet } from '../layout';
import { useFormSubmit, type FormSubmitOptions } from './formHooks';

interface FormSheetProps<Input extends FieldValues, Output> extends Pick<
  FormSubmitOptions<Input, Output, unknown>,
  'form' | 'onSubmit' | 'getConfirmation'
> {
  title: string;
  /** Stays under the title while the fields scroll. */
  header?: ReactNode;
  submitLabel?: string;
  /** Says above the button what saving does. */
  submitHint?: string;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  /** Keeps the fields in position while the content under them changes. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A short form as a sheet. It confirms before discarding changes, and closes once saved. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  header,
  submitLabel,
  submitHint,
  isSubmitDisabled,
  isDestructive,
  isFullHeight,
  onClose,
  children,
  ...submitOptions
}: FormSheetProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control: submitOptions.form.control });
  const submitForm = useFormSubmit({ ...submitOptions, onSaved: onClose });
  return (
    <Sheet
      title={title}
      onClose={isDirty ? () => confirmDiscard(onClose) : onClose}
      isFullHeight={isFullHeight}
      footer={
        <>
          {submitHint ? <Caption aria-live="polite">{submitHint}</Caption> : null}
          <Button
            label={submitLabel ?? t('common.save')}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}
            isDisabled={isSubmitDisabled}
            onPress={submitForm}
          />
        </>
      }
    >
      {header}
      <ScrollContent gap="lg">{children}</ScrollContent>
    </Sheet>
  );
}

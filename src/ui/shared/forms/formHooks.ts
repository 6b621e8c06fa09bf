import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '@data/api/ApiError';
import { getValidationCode } from '@stickside/contract';

import { useConfirmationDialog, type ConfirmationOptions } from '../feedback';

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output>;

/** Creates a form that `schema` validates, normally a schema from the contract. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ZodForm<Input, Output> {
  return useForm({ resolver: zodResolver(schema, { error: getValidationCode }), defaultValues });
}

export interface FormSubmitOptions<Input extends FieldValues, Output, Result> {
  form: ZodForm<Input, Output>;
  /** Usually a mutation's `mutateAsync`, which also shows the toast when the request fails. */
  onSubmit: (values: Output) => Promise<Result> | Result;
  /** Returns the dialog to show first, for a save that notifies people. */
  getConfirmation?: (values: Output) => ConfirmationOptions | undefined;
  onSaved?: (result: Result) => void;
  onInvalid?: () => void;
}

/** Returns the submit handler. It ignores a double tap, and shows the server's field errors. */
export function useFormSubmit<Input extends FieldValues, Output, Result>({
  form,
  onSubmit,
  getConfirmation,
  onSaved,
  onInvalid,
}: FormSubmitOptions<Input, Output, Result>): () => void {
  const showConfirmationDialog = useConfirmationDialog();
  const isSubmitting = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    const confirmation = getConfirmation?.(values);
    if (confirmation && !(await showConfirmationDialog(confirmation))) return;
    try {
      const result = await onSubmit(values);
      onSaved?.(result);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      for (const [fieldName, message] of Object.entries(error.details.fieldErrors ?? {})) {
        form.setError(fieldName as Path<Input>, { message });
      }
    }
  }

  return () => {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    const submitForm = form.handleSubmit(saveValues, onInvalid);
    void submitForm().finally(() => {
      isSubmitting.current = false;
    });
  };
}

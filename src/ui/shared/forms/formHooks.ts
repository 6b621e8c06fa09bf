import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { ApiError } from '@data/api/ApiError';
import { createChangeTracker } from '@domain/createChangeTracker';
import { getValidationCode } from '@stickside/contract';

import { useConfirmationDialog, useToast, type ConfirmationOptions } from '../feedback';

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> & {
  /** Returns the fields of `values` that the user has changed since the form opened. */
  trackChanges: (values: Output) => Partial<Output>;
};

/** Creates a form that `schema` validates, normally a schema from the contract. */
export function useZodForm<Input extends FieldValues, Output extends object>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ZodForm<Input, Output> {
  const form = useForm({
    resolver: zodResolver(schema, { error: getValidationCode }),
    defaultValues,
  });
  // Parsed like the submitted values, so that a field that `schema` transforms is not a change.
  const [trackChanges] = useState(() =>
    createChangeTracker<Output>(schema.safeParse(defaultValues).data ?? (defaultValues as object)),
  );
  return Object.assign(form, { trackChanges });
}

export interface FormSubmitOptions<Input extends FieldValues, Output, Result> {
  form: ZodForm<Input, Output>;
  /**
   * Usually a mutation's `mutateAsync`, which also shows the toast when the request fails.
   * An update sends only `changes`, so that it keeps what someone else has saved meanwhile.
   */
  onSubmit: (values: Output, changes: Partial<Output>) => Promise<Result> | Result;
  /** Returns the dialog to show first, for a save that notifies people. */
  getConfirmation?: (
    values: Output,
  ) => Promise<ConfirmationOptions | undefined> | ConfirmationOptions | undefined;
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
  const { dismissErrorToast } = useToast();
  const isSubmitting = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    try {
      const confirmation = await getConfirmation?.(values);
      if (confirmation && !(await showConfirmationDialog(confirmation))) return;
      const result = await onSubmit(values, form.trackChanges(values));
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
    dismissErrorToast();
    const submitForm = form.handleSubmit(saveValues, onInvalid);
    void submitForm().finally(() => {
      isSubmitting.current = false;
    });
  };
}

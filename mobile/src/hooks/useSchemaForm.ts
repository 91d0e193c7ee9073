import type { ErrorCode } from '@dutyline/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { getRefusalCode } from '../utils/errorText';
import { useAsyncAction, type AsyncAction } from './useAsyncAction';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** Refusals to show beside a field. Any other failure is `submission.error`. */
  fieldByErrorCode?: Partial<Record<ErrorCode, NoInfer<FieldPath<Input>>>>;
}

export interface FormStatus {
  submission: AsyncAction;
  hasUnsavedInput: boolean;
  hasInvalidFields: boolean;
}

export interface PendingInputTracker {
  /** A submission waits for `work`, which sets a field when it has finished. */
  trackPendingInput: (work: Promise<void>) => Promise<void>;
}

export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output> &
  FormStatus &
  PendingInputTracker;

/** A form validated by the same schema as the server's request. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  fieldByErrorCode = {},
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const pendingInput = useRef<Promise<void> | null>(null);

  const trackPendingInput = async (work: Promise<void>): Promise<void> => {
    pendingInput.current = work;
    try {
      await work;
    } finally {
      pendingInput.current = null;
    }
  };

  const submitValues = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const code = getRefusalCode(error);
      const field = fieldByErrorCode[code as ErrorCode];
      if (!field) throw error;
      form.setError(field, { message: code }, { shouldFocus: true });
    }
  });

  const submission = useAsyncAction(async () => {
    await pendingInput.current;
    await submitValues();
  });

  const { isDirty, isSubmitSuccessful, errors } = form.formState;
  return {
    ...form,
    submission,
    trackPendingInput,
    hasUnsavedInput: isDirty && !submission.isRunning && !isSubmitSuccessful,
    hasInvalidFields: Object.keys(errors).length > 0,
  };
}

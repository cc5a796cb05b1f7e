import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@salpim/contract/client';
import { getParseOptions } from '@salpim/contract/validation';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type BaseSyntheticEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { toast } from 'sonner';
import type { z } from 'zod';
import { readDraft, removeDraft, writeDraft } from './drafts';
import { useLanguage } from './i18n';

interface ApiFormOptions<Input, Output, Result> {
  schema: z.ZodType<Output, Input>;
  /**
   * The latest stored values. Include the item's `version`, so that a restored draft is submitted
   * against the version that it was written on.
   */
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** Names the draft, such as `gift.${id}`. It must not change while the form is mounted. */
  draftKey?: string;
  submit: (values: Output) => Promise<Result>;
  successMessage?: string;
  onSuccess?: (result: Result) => void;
}

/** The part of a form that does not depend on its fields. */
export interface FormStatus {
  submit: (event?: BaseSyntheticEvent) => void;
  isPending: boolean;
  error: Error | null;
  hasRestoredDraft: boolean;
  /** Replaces the entered values with the latest stored ones. */
  discardChanges: () => void;
  /** Keeps the entered values and adopts the latest `version`. Absent for a form without one. */
  adoptLatestVersion?: () => void;
}

function useDraft<Input extends FieldValues, Output>(
  { reset, subscribe, getValues }: UseFormReturn<Input, unknown, Output>,
  draftKey: string | undefined,
) {
  const [restoredDraft, setRestoredDraft] = useState(() =>
    draftKey ? readDraft<Input>(draftKey) : undefined,
  );

  useEffect(() => {
    if (restoredDraft) reset({ ...getValues(), ...restoredDraft }, { keepDefaultValues: true });
  }, [restoredDraft, reset, getValues]);

  useEffect(() => {
    if (!draftKey) return;
    return subscribe({
      formState: { values: true },
      callback: ({ values, defaultValues }) => {
        if (JSON.stringify(values) === JSON.stringify(defaultValues)) removeDraft(draftKey);
        else writeDraft(draftKey, values);
      },
    });
  }, [draftKey, subscribe]);

  function clearDraft() {
    if (draftKey) removeDraft(draftKey);
    setRestoredDraft(undefined);
  }

  return { hasRestoredDraft: restoredDraft !== undefined, clearDraft };
}

/** A form that is validated by a contract schema, submits to the API and keeps a draft. */
export function useApiForm<Input extends FieldValues, Output, Result>({
  schema,
  defaultValues,
  draftKey,
  submit,
  successMessage,
  onSuccess,
}: ApiFormOptions<Input, Output, Result>): UseFormReturn<Input, unknown, Output> & FormStatus {
  const resolver = zodResolver(schema, getParseOptions(useLanguage()));
  const form = useForm<Input, unknown, Output>({ resolver, defaultValues });
  const { hasRestoredDraft, clearDraft } = useDraft(form, draftKey);
  const { version: latestVersion } = defaultValues as { version?: number };
  const { submitCount } = form.formState;

  // An error that belongs to no single input receives no focus, and could stay out of view.
  useEffect(() => {
    if (submitCount > 0)
      document.querySelector('[data-field-error]')?.scrollIntoView({ block: 'nearest' });
  }, [submitCount]);

  const mutation = useMutation({
    mutationFn: submit,
    onSuccess: (result) => {
      form.reset(form.getValues());
      clearDraft();
      if (successMessage) toast.success(successMessage);
      onSuccess?.(result);
    },
    onError: (error) => {
      if (!(error instanceof ApiError)) return;
      for (const [path, message] of Object.entries(error.fields)) {
        // The form's notice already shows `error.message`.
        if (message !== error.message) form.setError(path as Path<Input>, { message });
      }
    },
  });

  function submitForm(event?: BaseSyntheticEvent) {
    event?.preventDefault();
    if (!mutation.isPending) void form.handleSubmit((values) => mutation.mutate(values))();
  }

  function discardChanges() {
    form.reset(defaultValues);
    clearDraft();
    mutation.reset();
  }

  function adoptLatestVersion() {
    form.reset({ ...form.getValues(), version: latestVersion }, { keepDefaultValues: true });
    mutation.reset();
  }

  return {
    ...form,
    submit: submitForm,
    isPending: mutation.isPending,
    error: mutation.error,
    hasRestoredDraft,
    discardChanges,
    adoptLatestVersion: latestVersion === undefined ? undefined : adoptLatestVersion,
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { ApiError } from '@salpim/contract/client';
import { getParseOptions } from '@salpim/contract/validation';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormSetError,
} from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from './i18n';

/** A form validated by a contract schema, with the messages that the server would give. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const resolver = zodResolver(schema, getParseOptions(useLanguage()));
  return useForm<Input, unknown, Output>({ resolver, defaultValues });
}

export function showServerFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
): void {
  if (!(error instanceof ApiError)) return;
  for (const [path, message] of Object.entries(error.fields))
    setError(path as Path<Values>, { message });
}

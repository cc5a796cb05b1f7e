import { toNestErrors } from '@hookform/resolvers';
import { ApiError } from '@salpim/contract/client';
import { getParseOptions } from '@salpim/contract/validation';
import type { Language } from '@salpim/domain/language';
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormSetError,
} from 'react-hook-form';
import type { z } from 'zod';
import { useLanguage } from './i18n';

/** Replaces `zodResolver`, whose CommonJS build makes Metro bundle react-hook-form twice. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  language: Language,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, getParseOptions(language));
    if (result.success) return { values: result.data, errors: {} };

    const errorsByPath: Record<string, FieldError> = {};
    for (const { path, code, message } of result.error.issues)
      errorsByPath[path.join('.')] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** A form validated by a contract schema, with the messages that the server would give. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
) {
  const resolver = createResolver(schema, useLanguage());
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

import { commonErrors, type ErrorDefinition } from '@salpim/contract/errors';
import type { Language, LocalizedText } from '@salpim/domain/language';

interface HttpErrorDetails {
  /** Messages by dotted field path. A plain string is already in the request's language. */
  fields?: Record<string, LocalizedText | string>;
  retryAfterSec?: number;
}

export class HttpError extends Error {
  readonly definition: ErrorDefinition;
  readonly details: HttpErrorDetails;

  constructor(definition: ErrorDefinition, details: HttpErrorDetails = {}) {
    super(definition.code);
    this.definition = definition;
    this.details = details;
  }

  toBody(language: Language) {
    const fieldEntries = Object.entries(this.details.fields ?? {}).map(
      ([path, message]) =>
        [path, typeof message === 'string' ? message : message[language]] as const,
    );
    const fields = fieldEntries.length > 0 ? Object.fromEntries(fieldEntries) : undefined;
    return { error: { code: this.definition.code, message: this.definition[language], fields } };
  }
}

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new HttpError(commonErrors.not_found);
  return value;
}

/** Creates an error that a form shows beside `field`. */
export function createFieldError(field: string, definition: ErrorDefinition): HttpError {
  return new HttpError(definition, { fields: { [field]: definition } });
}

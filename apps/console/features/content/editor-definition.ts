import type { ContentStatus } from '@salpim/contract/content';
import type { Language } from '@salpim/domain/language';
import type { ComponentType } from 'react';
import type { z } from 'zod';
import type { ContentKind } from './kinds';

export interface LanguageProps {
  /** The language being edited, which may differ from the console's. */
  language: Language;
}

export interface PreviewProps<Values> extends LanguageProps {
  values: Values;
}

/** What differs between the editors. Its components read the form with `useFormContext`. */
export interface EditorDefinition<Item, Values, Body> {
  kind: ContentKind;
  schema: z.ZodType<Body, Values>;
  toFormValues: (item: Item | undefined) => Values;
  fetchItem: (id: string) => Promise<Item>;
  createItem: (body: Body & { status: ContentStatus }) => Promise<Item>;
  updateItem: (id: string, body: Body & { status: ContentStatus }) => Promise<Item>;
  TextFields: ComponentType<LanguageProps>;
  /** The fields that both languages share. */
  DetailFields: ComponentType;
  Preview: ComponentType<PreviewProps<Values>>;
}

import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, dateSchema, searchTextSchema } from './schemas';

/** In reading order. */
export const LEAFLET_SECTIONS = [
  'uses',
  'directions',
  'warnings',
  'precautions',
  'interactions',
  'sideEffects',
  'storage',
] as const;
export type LeafletSectionKind = (typeof LEAFLET_SECTIONS)[number];

export const LEAFLET_SOURCES = ['mfds', 'sample'] as const;

/** The MFDS item number (품목일련번호), which stays the same across releases. */
export const leafletIdSchema = z.string().regex(/^\d{1,20}$/);

const productSchema = z.object({
  id: leafletIdSchema,
  name: z.string(),
  company: z.string(),
  /** Active substances, each in one spelling. Products share one only when the strings are equal. */
  ingredients: z.array(z.string()),
});
export type Product = z.infer<typeof productSchema>;

const leafletSectionSchema = z.object({
  kind: z.enum(LEAFLET_SECTIONS),
  /** Plain Korean text. */
  paragraphs: z.array(z.string()),
});
export type LeafletSection = z.infer<typeof leafletSectionSchema>;

const leafletSchema = productSchema.extend({
  /** Only the sections that have text. */
  sections: z.array(leafletSectionSchema),
  source: z.enum(LEAFLET_SOURCES),
  /** The publisher's revision date. */
  sourceDate: dateSchema,
});
export type Leaflet = z.infer<typeof leafletSchema>;

export const leafletEndpoints = {
  suggest: defineEndpoint({
    method: 'GET',
    path: '/v1/leaflets',
    summary: 'Suggest medicine products by any part of the name, ignoring spacing',
    access: 'public',
    query: z.object({ q: searchTextSchema.default('') }),
    response: createListSchema(productSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/v1/leaflets/:id',
    summary: "Read a product's patient leaflet",
    access: 'public',
    params: z.object({ id: leafletIdSchema }),
    response: leafletSchema,
  }),
};
